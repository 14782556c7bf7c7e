// Search keywords of the subjects that have both a short answer and an article.

export const TOO_HUMID_KEYWORDS =
  "high RH humidity moisture cigars wet damp moist soggy spongy soft swollen condensation rising climbing creeping spike jump over overhumidified reduce decrease lower bring down 76 77 78 79 80 85 90";

export const TOO_DRY_KEYWORDS =
  "low RH humidity moisture cigars dry dropping falling dipping sinking losing loss below under raise increase boost bring up hold reach winter heating furnace 45 50 55 58 60 62 63";
