/** A query, and the ids of the entries that answer it. Model-written and model-labelled. */
export type LabelledQuery = [query: string, relevantIds: string[]];

export const TOO_HUMID_IDS = ["too-humid", "humidity-too-high"];
export const TOO_DRY_IDS = ["too-dry", "humidity-too-low"];
const HYGROMETER_IDS = ["analog-or-digital", "choosing-a-hygrometer"];

/** Forum-style questions, written before the keywords and the ranking were tuned to them. */
export const TUNING_QUESTIONS: LabelledQuery[] = [
  ["Humidor stuck at 78%, how do I bring it down?", TOO_HUMID_IDS],
  ["RH way too high after seasoning", TOO_HUMID_IDS],
  ["my sticks feel spongy and soft, over humidified?", TOO_HUMID_IDS],
  ["humidity keeps climbing", TOO_HUMID_IDS],
  ["Can't get my humidor above 60%", TOO_DRY_IDS],
  ["losing humidity every winter when the heat is on", TOO_DRY_IDS],
  ["how to raise the RH in a desktop humi", TOO_DRY_IDS],
  ["Is this mold or plume?", ["mould"]],
  ["green spots on the foot of my cigar", ["mould"]],
  ["humidor smells musty", ["mould"]],
  ["Found a tiny hole in one of my cigars!!", ["beetles"]],
  ["how long should I freeze cigars", ["beetles"]],
  ["little brown insects crawling in the box", ["beetles"]],
  ["Forgot about my humidor for a year, can the cigars be saved?", ["dried-out"]],
  ["wrappers cracking and splitting", ["dried-out"]],
  ["best way to rehydrate old stogies", ["dried-out"]],
  ["Are the analogue gauges that come with humidors any good?", HYGROMETER_IDS],
  [
    "two hygrometers show different numbers, which do I trust",
    ["choosing-a-hygrometer", "salt-test"],
  ],
  ["salt test says 71, what now", ["salt-test"]],
  ["where should I place the hygrometer", ["choosing-a-hygrometer"]],
  ["dollar bill test failed on one side", ["lid-seal"]],
  ["glass top leaking?", ["lid-seal"]],
  ["Can I use bottled or filtered water?", ["which-water"]],
  ["PG solution vs distilled", ["which-water"]],
  ["How many packs for a 100 count humidor?", ["choosing-packs"]],
  ["69 or 72 packs in a wooden box", ["choosing-packs"]],
  ["packets went hard and crunchy, can I recharge them", ["choosing-packs"]],
  [
    "Should I keep the stock humidifier in with my packs?",
    ["humidifier-and-pack", "humidifier-vs-packs"],
  ],
  ["my beads turned white", ["beads-and-gel"]],
  ["crystal gel jar is shrinking", ["beads-and-gel"]],
  ["wineador won't hold humidity", ["electronic-units"]],
  ["Do I need to season a tupperdor?", ["airtight-boxes"]],
  ["Apartment hits 80 degrees in summer, no AC", ["temperature"]],
  ["is the basement too cold for storage", ["temperature"]],
  ["RH dropped after I added a new box of cigars", ["new-cigars"]],
  ["Leaving for a 3 week vacation, will they be ok?", ["going-away"]],
  ["First humidor, when can I put my cigars in?", ["seasoning"]],
  ["how often do you guys refill the foam puck", ["refilling"]],
  ["What's the ideal humidity, 65 or 70?", ["target-range"]],
  ["bought a used humidor, how do I get it clean", ["cleaning"]],
];

/** Written after the tuning. Tuning to these would invalidate their score. */
export const HELD_OUT_QUESTIONS: LabelledQuery[] = [
  ["Everything reads 74-75 no matter what I do", TOO_HUMID_IDS],
  ["water droplets on the inside of the glass", TOO_HUMID_IDS],
  ["Needle has been sliding for a week, now at 61", TOO_DRY_IDS],
  ["I live in Arizona and can't keep the numbers up", TOO_DRY_IDS],
  ["what is this cobweb looking stuff on my Padrons", ["mould"]],
  ["White powder on the wrapper, safe to smoke?", ["mould"]],
  ["Something is chewing through my cigars", ["beetles"]],
  ["Inherited grandpa's cigars and they are like twigs", ["dried-out"]],
  ["how do I know if my gauge is lying", ["salt-test", "choosing-a-hygrometer"]],
  ["Worth upgrading to a bluetooth sensor?", HYGROMETER_IDS],
  ["I can see light through the corner when it's closed", ["lid-seal"]],
  ["ran out of distilled, is rain water fine", ["which-water"]],
  ["Can you have too many Bovedas?", ["choosing-packs"]],
  [
    "Should I ditch the green florist foam thing?",
    ["humidifier-vs-packs", "humidifier-and-pack", "refilling"],
  ],
  ["my Oasis runs constantly", ["electronic-units"]],
  ["storing in a Sistema food box long term", ["airtight-boxes"]],
  ["It's 30C in my flat this week, should I worry", ["temperature"]],
  ["Nobody home for all of August", ["going-away"]],
  ["Got a humidor for Christmas, where do I begin?", ["seasoning"]],
  ["do I wipe down the Spanish cedar or not", ["seasoning"]],
];
