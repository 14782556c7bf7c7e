import type { AdviceEntry } from "../adviceTypes";

import airtightBoxes from "./airtight-boxes.md";
import analogOrDigital from "./analog-or-digital.md";
import beadsAndGel from "./beads-and-gel.md";
import choosingPacks from "./choosing-packs.md";
import cleaning from "./cleaning.md";
import electronicUnits from "./electronic-units.md";
import goingAway from "./going-away.md";
import humidifierAndPack from "./humidifier-and-pack.md";
import lidSeal from "./lid-seal.md";
import newCigars from "./new-cigars.md";
import refilling from "./refilling.md";
import saltTest from "./salt-test.md";
import seasoning from "./seasoning.md";
import { TOO_DRY_KEYWORDS, TOO_HUMID_KEYWORDS } from "./sharedKeywords";
import targetRange from "./target-range.md";
import temperature from "./temperature.md";
import tooDry from "./too-dry.md";
import tooHumid from "./too-humid.md";
import whichWater from "./which-water.md";

const READING_ANSWERS: AdviceEntry[] = [
  {
    id: "too-humid",
    kind: "qa",
    title: "My humidor is too humid",
    drawing: "highDial",
    color: "slate",
    keywords: TOO_HUMID_KEYWORDS,
    body: tooHumid,
  },
  {
    id: "too-dry",
    kind: "qa",
    title: "My humidor is too dry",
    drawing: "lowDial",
    color: "cedar",
    keywords: TOO_DRY_KEYWORDS,
    body: tooDry,
  },
  {
    id: "target-range",
    kind: "qa",
    title: "What humidity should I aim for?",
    drawing: "dial",
    color: "walnut",
    keywords:
      "RH ideal best right correct perfect optimal optimum recommended normal good target range level percent percentage",
    body: targetRange,
  },
  {
    id: "temperature",
    kind: "qa",
    title: "How warm is too warm?",
    drawing: "thermometer",
    color: "mahogany",
    keywords:
      "temperature temp hot heat heatwave overheating summer sun sunlight cold cool chilly degrees Celsius Fahrenheit AC basement cellar garage attic loft fridge refrigerator room store storage location",
    body: temperature,
  },
  {
    id: "new-cigars",
    kind: "qa",
    title: "New cigars moved the reading",
    drawing: "baggedCigars",
    color: "cedar",
    keywords:
      "added adding bought shipment shipping delivery order arrived mail post restock loaded filled sticks rest acclimate acclimatise swing fluctuating half empty full",
    body: newCigars,
  },
  {
    id: "salt-test",
    kind: "qa",
    title: "How does the salt test work?",
    drawing: "saltTest",
    color: "slate",
    keywords:
      "calibrate calibration recalibrate hygrometer hydrometer hygro gauge gage meter sensor accurate accuracy inaccurate wrong off trust offset adjust kit",
    body: saltTest,
  },
];

const EQUIPMENT_ANSWERS: AdviceEntry[] = [
  {
    id: "refilling",
    kind: "qa",
    title: "How do I refill the humidifier?",
    drawing: "soaking",
    color: "slate",
    keywords:
      "soak soaking refill fill top up recharge rewet often frequency add water foam sponge puck brick disc disk dripping",
    body: refilling,
  },
  {
    id: "choosing-packs",
    kind: "qa",
    title: "Which packs, and how many?",
    drawing: "packs",
    color: "walnut",
    keywords:
      "two-way 2-way humidity pack packet pouch sachet boveda count number size gram 62 65 69 72 75 stiff hard crunchy spent expired replace last lifespan recharge reuse",
    body: choosingPacks,
  },
  {
    id: "humidifier-and-pack",
    kind: "qa",
    title: "Humidifier and a two-way pack?",
    drawing: "humidifierAndPack",
    color: "walnut",
    keywords:
      "both together combine mix alongside same time stock supplied included original foam sponge puck packet pouch sachet boveda",
    body: humidifierAndPack,
  },
  {
    id: "beads-and-gel",
    kind: "qa",
    title: "How do I top up beads or gel?",
    drawing: "beads",
    color: "slate",
    keywords:
      "silica crystals polymer jar tube kitty cat litter spray spritz mist clear white shrinking recharge refill",
    body: beadsAndGel,
  },
  {
    id: "electronic-units",
    kind: "qa",
    title: "What does an electronic unit need?",
    drawing: "electronic",
    color: "slate",
    keywords:
      "electric active automatic powered humidifier wineador wine cooler fridge cabinet tower thermoelectric fan reservoir tank cartridge setpoint drain overshoot oasis hydra",
    body: electronicUnits,
  },
  {
    id: "analog-or-digital",
    kind: "qa",
    title: "Analog or digital?",
    drawing: "hygrometers",
    color: "mahogany",
    keywords:
      "analogue hygrometer hydrometer hygro gauge gage meter dial needle sensor accurate reliable better",
    body: analogOrDigital,
  },
];

const BOX_ANSWERS: AdviceEntry[] = [
  {
    id: "seasoning",
    kind: "qa",
    title: "When can the cigars go in?",
    drawing: "dish",
    color: "cedar",
    keywords:
      "season seasoning reseason new first humidor setup set up prepare prep break in condition start beginner newbie ready wait long cedar shot glass 84",
    body: seasoning,
  },
  {
    id: "airtight-boxes",
    kind: "qa",
    title: "Is an airtight box different?",
    drawing: "airtight",
    color: "slate",
    keywords:
      "tupperdor tupperware tupperdore coolidor coolerdor cooler plastic acrylic tub container jar travel case gasket burp season",
    body: airtightBoxes,
  },
  {
    id: "lid-seal",
    kind: "qa",
    title: "Does my lid seal?",
    drawing: "paperStrip",
    color: "walnut",
    keywords:
      "leak leaky gap loose tight warped close shut hinge door glass top dollar bill banknote paper flashlight torch test whoosh hold",
    body: lidSeal,
  },
  {
    id: "which-water",
    kind: "qa",
    title: "Which water should I use?",
    drawing: "waterBottle",
    color: "slate",
    keywords:
      "distilled deionised deionized demineralised demineralized purified filtered bottled spring boiled tap faucet reverse osmosis RO PG propylene glycol solution liquid fluid",
    body: whichWater,
  },
  {
    id: "cleaning",
    kind: "qa",
    title: "How do I clean the box?",
    drawing: "cloth",
    color: "cedar",
    keywords:
      "wash wipe dirty stain dust odour odor smell stink soap sanitise sanitize disinfect secondhand vintage antique",
    body: cleaning,
  },
  {
    id: "going-away",
    kind: "qa",
    title: "What if I am going away?",
    drawing: "suitcase",
    color: "mahogany",
    keywords:
      "holiday vacation trip travel travelling abroad leaving gone absent unattended out of town weeks month deployment",
    body: goingAway,
  },
];

export const SHORT_ANSWER_GROUPS = [
  { title: "Readings", answers: READING_ANSWERS },
  { title: "Equipment", answers: EQUIPMENT_ANSWERS },
  { title: "The box", answers: BOX_ANSWERS },
];
