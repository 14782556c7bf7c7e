import type { AdviceEntry } from "../adviceTypes";

import choosingAHygrometer from "./choosing-a-hygrometer.md";
import humidifierVsPacks from "./humidifier-vs-packs.md";
import humidityTooHigh from "./humidity-too-high.md";
import humidityTooLow from "./humidity-too-low.md";
import { TOO_DRY_KEYWORDS, TOO_HUMID_KEYWORDS } from "./sharedKeywords";

export const ARTICLES: AdviceEntry[] = [
  {
    id: "humidity-too-high",
    kind: "article",
    title: "Humidity too high",
    drawing: "highDial",
    color: "slate",
    keywords: TOO_HUMID_KEYWORDS,
    body: humidityTooHigh,
  },
  {
    id: "humidity-too-low",
    kind: "article",
    title: "Humidity too low",
    drawing: "lowDial",
    color: "cedar",
    keywords: TOO_DRY_KEYWORDS,
    body: humidityTooLow,
  },
  {
    id: "choosing-a-hygrometer",
    kind: "article",
    title: "Choosing a hygrometer",
    drawing: "hygrometers",
    color: "mahogany",
    keywords:
      "hydrometer hygro gauge gage meter sensor analog analogue digital buy recommend calibrate accurate wrong different disagree stuck broken needle battery place placement position mount",
    body: choosingAHygrometer,
  },
  {
    id: "humidifier-vs-packs",
    kind: "article",
    title: "Humidifier vs. two-way packs",
    drawing: "humidifierAndPack",
    color: "walnut",
    keywords:
      "versus compare difference better best switch humidification method system passive foam sponge puck packet pouch sachet boveda",
    body: humidifierVsPacks,
  },
];
