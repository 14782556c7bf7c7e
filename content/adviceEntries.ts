import type { AdviceEntry } from "@/domain/advice/search";

import analogOrDigital from "./advice/analog-or-digital.md";
import choosingAHygrometer from "./advice/choosing-a-hygrometer.md";
import cleaning from "./advice/cleaning.md";
import humidifierAndPack from "./advice/humidifier-and-pack.md";
import humidifierVsPacks from "./advice/humidifier-vs-packs.md";
import humidityTooHigh from "./advice/humidity-too-high.md";
import humidityTooLow from "./advice/humidity-too-low.md";
import lidSeal from "./advice/lid-seal.md";
import saltTest from "./advice/salt-test.md";
import tooDry from "./advice/too-dry.md";
import tooHumid from "./advice/too-humid.md";
import whichWater from "./advice/which-water.md";

/** The bundled advice, in display order. */
export const ADVICE_ENTRIES: AdviceEntry[] = [
  { id: "too-humid", kind: "qa", title: "My humidor is too humid", body: tooHumid },
  { id: "too-dry", kind: "qa", title: "My humidor is too dry", body: tooDry },
  { id: "analog-or-digital", kind: "qa", title: "Analog or digital?", body: analogOrDigital },
  {
    id: "humidifier-and-pack",
    kind: "qa",
    title: "Humidifier and a two-way pack?",
    body: humidifierAndPack,
  },
  { id: "salt-test", kind: "qa", title: "How does the salt test work?", body: saltTest },
  { id: "lid-seal", kind: "qa", title: "Does my lid seal?", body: lidSeal },
  { id: "which-water", kind: "qa", title: "Which water should I use?", body: whichWater },
  { id: "cleaning", kind: "qa", title: "How do I clean the box?", body: cleaning },
  { id: "humidity-too-high", kind: "article", title: "Humidity too high", body: humidityTooHigh },
  { id: "humidity-too-low", kind: "article", title: "Humidity too low", body: humidityTooLow },
  {
    id: "choosing-a-hygrometer",
    kind: "article",
    title: "Choosing a hygrometer",
    body: choosingAHygrometer,
  },
  {
    id: "humidifier-vs-packs",
    kind: "article",
    title: "Humidifier vs. two-way packs",
    body: humidifierVsPacks,
  },
];
