import { MOULD_RISK_RH } from "@/domain/guidance/detectors/excess";

import type { FirstAidGuide, IllustratedItem } from "./adviceTypes";

const MOULD_GUIDE: FirstAidGuide = {
  id: "mould",
  title: "Furry or musty patches",
  diagnosis: "Probably mould. Act today.",
  drawing: "mouldyCigar",
  color: "slate",
  keywords:
    "mould mouldy mold moldy mildew fungus spores plume bloom white green blue grey gray black fuzz fuzzy fluffy furry hairy growth spots specks musty smell",
  today: [
    {
      drawing: "baggedCigars",
      title: "Take every cigar out",
      body: "Keep them apart from your other cigars. Treat so-called plume as mould, too.",
    },
    {
      drawing: "bin",
      title: "Throw away the worst",
      body: "Any cigar with mould at its open foot, or with a lot of it.",
    },
    {
      drawing: "humidifierAndPack",
      title: "Replace the humidifier",
      body: "The same goes for packs, beads and gel. For an electronic unit, ask its maker.",
    },
    {
      drawing: "vacuum",
      title: "Vacuum the empty box",
      body: "Most guides add a light wipe with isopropyl alcohol. Never use bleach.",
    },
  ],
  afterwards: [
    {
      drawing: "magnifier",
      title: "Watch it for 1 to 2 weeks",
      body: "Keep the cigars out, and check them too. They can go back if nothing grows.",
    },
    {
      drawing: "highDial",
      title: "Find the cause",
      body: `The risk of mould rises steeply above about ${MOULD_RISK_RH}%.`,
      href: "advice/humidity-too-high",
    },
    {
      drawing: "saltTest",
      title: "Test the hygrometer",
      body: "One that reads low hides a damp box.",
      href: "humidor/calibration",
    },
  ],
};

const BEETLE_GUIDE: FirstAidGuide = {
  id: "beetles",
  title: "Pinholes or fine dust",
  diagnosis: "Probably tobacco beetles. Act today.",
  drawing: "beetle",
  color: "mahogany",
  keywords:
    "beetle bugs insects weevils worms larvae grubs eggs mites pests infestation crawling hole pinhole tunnels eaten powder dust freeze freezer",
  today: [
    {
      drawing: "baggedCigars",
      title: "Bag every cigar from this box",
      body: "Throw away those with holes.",
    },
    {
      drawing: "frozenBag",
      title: "Freeze the bags for 3 days",
      body: "At −18 °C (0 °F) or colder.",
    },
    {
      drawing: "vacuum",
      title: "Vacuum the empty box",
      body: "Then wipe it with a barely damp cloth. No spray or cleaner.",
    },
  ],
  afterwards: [
    {
      drawing: "fridge",
      title: "One day in the fridge",
      body: "Then let them warm up, still sealed, before they go back.",
    },
    { drawing: "magnifier", title: "Look in your other boxes", body: "And again in two weeks." },
    {
      drawing: "thermometer",
      title: "Keep the box cool",
      body: "That lowers the risk, but eggs hatch even at 18 °C (64 °F).",
      href: "advice/temperature",
    },
  ],
};

const DRIED_OUT_GUIDE: FirstAidGuide = {
  id: "dried-out",
  title: "Hard or cracking cigars",
  diagnosis: "Probably a dried-out box. Go slowly.",
  drawing: "crackedCigar",
  color: "walnut",
  keywords:
    "dry dried out bone brittle crispy crunchy stale cracked split flaking peeling unravelling unraveling wrapper rehydrate rehumidify revive restore rescue salvage save ruined neglected forgot forgotten old",
  today: [
    {
      drawing: "baggedCigars",
      title: "Seal the cigars in a bag",
      body: "Or in an airtight tub. They wait there until the box is ready.",
    },
    {
      drawing: "paperStrip",
      title: "Check the seal",
      body: "Close the lid on a paper strip. Where it slides out freely, the lid leaks.",
      href: "advice/lid-seal",
    },
    {
      drawing: "dish",
      title: "Season the empty box again",
      body: "Only wood needs this. In an airtight box, refill the humidifier or replace stiff packs.",
      href: "humidor/seasoning",
    },
  ],
  afterwards: [
    {
      drawing: "risingHumidity",
      title: "Bring the cigars back slowly",
      body: "Raise the humidity in their bag a few points a week, say with packs of rising value. Haste splits wrappers.",
    },
    {
      drawing: "dial",
      title: "Measure before they go back",
      body: "Both the box and the bag should have reached your range.",
      href: "humidor/reading",
    },
  ],
};

export const FIRST_AID_GUIDES = [MOULD_GUIDE, BEETLE_GUIDE, DRIED_OUT_GUIDE];

/** Problems that show on the hygrometer only. Each links to a short answer. */
export const READING_PROBLEMS: IllustratedItem[] = [
  {
    drawing: "highDial",
    title: "Too humid",
    body: "Above your range, or rising",
    href: "advice/too-humid",
  },
  {
    drawing: "lowDial",
    title: "Too dry",
    body: "Below your range, or falling",
    href: "advice/too-dry",
  },
  {
    drawing: "thermometer",
    title: "Too warm",
    body: "A hot room, or a heatwave",
    href: "advice/temperature",
  },
  {
    drawing: "saltTest",
    title: "Hard to believe",
    body: "The hygrometer may be off",
    href: "advice/salt-test",
  },
];
