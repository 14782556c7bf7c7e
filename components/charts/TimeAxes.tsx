import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";

import { SvgLabel } from "@/components/ui/SvgLabel";
import { useFormatters } from "@/context/FormattersContext";
import { getElapsedHours } from "@/domain/dates";

import { createTimeScale, type PlotArea } from "./chartScales";

const LABEL_OFFSET = 16;
/** Below this span the axis shows times of day. */
const MIN_DATE_AXIS_HOURS = 24;
const MONTH_LABEL_WIDTH = 24;
const YEAR_LABEL_WIDTH = 32;
const MIN_LABEL_GAP = 9;
const MONTHS_PER_YEAR = 12;
/** The divisors of a year, so that every January has a label. */
const MONTH_STEPS = [1, 2, 3, 4, 6];

interface TimeAxisProps {
  start: string;
  end: string;
  /** The plot directly above the axis. */
  area: PlotArea;
}

/** Labels the start, the middle and the end. */
export function DayAxis({ start, end, area }: TimeAxisProps) {
  const { formatDay, formatTime } = useFormatters();
  const formatTick = getElapsedHours(start, end) < MIN_DATE_AXIS_HOURS ? formatTime : formatDay;
  const startLabel = formatTick(start);
  const middleLabel = formatTick(new Date((Date.parse(start) + Date.parse(end)) / 2));
  const endLabel = formatTick(end);
  const y = area.bottom + LABEL_OFFSET;
  return (
    <>
      <SvgLabel x={area.left} y={y} textAnchor="start">
        {startLabel}
      </SvgLabel>
      {middleLabel !== startLabel && middleLabel !== endLabel && (
        <SvgLabel x={(area.left + area.right) / 2} y={y}>
          {middleLabel}
        </SvgLabel>
      )}
      <SvgLabel x={area.right} y={y} textAnchor="end">
        {endLabel}
      </SvgLabel>
    </>
  );
}

/** Labels as many months as fit. On an axis of more than a year, January shows its year. */
export function MonthAxis({ start, end, area }: TimeAxisProps) {
  const scaleX = createTimeScale(start, end, area);
  const months = eachMonthOfInterval({ start, end });
  const isMultiYear = months.length - 1 > MONTHS_PER_YEAR;
  const minLabelDistance = MIN_LABEL_GAP + (isMultiYear ? YEAR_LABEL_WIDTH : MONTH_LABEL_WIDTH);
  const minStep = (months.length * minLabelDistance) / (area.right - area.left);
  const step =
    MONTH_STEPS.find((candidate) => candidate >= minStep) ??
    Math.ceil(minStep / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;

  return months
    .filter((month) => (month.getFullYear() * MONTHS_PER_YEAR + month.getMonth()) % step === 0)
    .map((month) => ({
      month,
      left: scaleX(month.getTime()),
      right: scaleX(endOfMonth(month).getTime()),
    }))
    .filter(({ left, right }) => {
      const isClipped = left === area.left || right === area.right;
      return !isClipped || right - left >= MONTH_LABEL_WIDTH;
    })
    .map(({ month, left, right }) => (
      <SvgLabel
        key={month.getTime()}
        x={Math.min((left + right) / 2, area.right - MONTH_LABEL_WIDTH / 2)}
        y={area.bottom + LABEL_OFFSET}
      >
        {format(month, isMultiYear && month.getMonth() === 0 ? "yyyy" : "MMM")}
      </SvgLabel>
    ));
}
