import type { NoticeContent } from "@/components/ui/Notice";
import type { DeclineSituation, ReadingHints } from "@/domain/guidance/recommendedAction";
import type { TemperatureHint } from "@/domain/readings/trends";
import type { Formatters } from "@/utils/localeFormatters";
import { formatCount } from "@/utils/plainText";

export interface ActionDescription extends NoticeContent {
  /** The short form on a Home card: `headline` in colour, then `summary`. */
  headline: string;
  summary: string;
}

const DISH_AND_LID_ADVICE = "Check the water dish and the lid.";

const STALL_NOTICE: NoticeContent = {
  tone: "warning",
  icon: "alert-circle",
  title: "Flat for three days",
  body:
    "Check whether the water dish is empty and whether the lid seals. Try the paper strip test: " +
    "close the lid on a strip on each side; where it slides out freely, the lid leaks. " +
    "Do not simply wait longer.",
};

export const DECLINE_ADVICE: Record<DeclineSituation, { summary: string; body: string }> = {
  dryHumidifier: {
    summary: "The humidifier may be dry.",
    body: "The humidifier may be running dry.",
  },
  refilled: {
    summary: "Refilled since. Measure again a day later.",
    body: "You have refilled the humidifier since. Give it a day, then take a reading.",
  },
  settling: {
    summary: "Still in range: keep measuring daily.",
    body: "The wood is still taking up water. Keep measuring daily, and check the dish and the humidifier if it leaves your range.",
  },
  stillHumid: {
    summary: "Do not add water yet.",
    body: "The box is still humid enough, so do not add water yet.",
  },
  noHumidifier: {
    summary: DISH_AND_LID_ADVICE,
    body: "Check whether the water dish is empty and whether the lid seals.",
  },
};

export const TEMPERATURE_HINT_ADVICE =
  "Measure again once the temperature has settled, before you re-soak the humidifier.";

export function describeTemperatureHint(hint: TemperatureHint, formatters: Formatters): string {
  const rise = formatters.formatTemperatureRise(hint.riseC);
  return `${formatCount(hint.dropPoints, "point")} lower — but also ${rise} warmer.`;
}

export function describeWarning(
  warning: NonNullable<ReadingHints["warning"]>,
  formatters: Formatters,
): ActionDescription {
  if (warning.type === "stalled") {
    return { ...STALL_NOTICE, headline: "Stalled", summary: DISH_AND_LID_ADVICE };
  }
  const { dropPoints, readingCount, situation, temperatureHint } = warning;
  const advice =
    temperatureHint && situation === "dryHumidifier"
      ? {
          summary: "But it is also warmer: measure again first.",
          body: `The last one is ${describeTemperatureHint(temperatureHint, formatters)} ${TEMPERATURE_HINT_ADVICE}`,
        }
      : DECLINE_ADVICE[situation];
  return {
    ...advice,
    tone: "warning",
    icon: "trending-down",
    headline: "Falling",
    title: `Down ${formatCount(dropPoints, "point")} over ${formatCount(readingCount, "reading")}`,
  };
}
