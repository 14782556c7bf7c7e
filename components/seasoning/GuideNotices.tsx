import { Notice } from "@/components/ui/Notice";
import { getGuidance } from "@/content/guidance/guidance";
import { useFormatters } from "@/context/FormattersContext";
import type { Assessment } from "@/domain/guidance/assessment";
import type { Remedy } from "@/domain/guidance/findings";

/** The findings that another part of the guide shows, or that do not concern it. */
const OMITTED_REMEDIES: Remedy[] = [
  "continueStep",
  "followGuide",
  "keepLidClosed",
  "swapPacks",
  "watchSoak",
  "stopTimer",
  "testHygrometer",
  "waitForSaltTest",
  "enterSaltTestResult",
];
const SUCCESS_REMEDIES: Remedy[] = ["advanceStep", "addCigars"];

/** The assessment, as the guide shows it. */
export function GuideNotices({ assessment: { findings, context } }: { assessment: Assessment }) {
  const formatters = useFormatters();
  return findings
    .filter(({ remedy }) => !OMITTED_REMEDIES.includes(remedy))
    .map((finding) => {
      const { tone, icon, headline, evidence, summary, steps } = getGuidance(
        finding,
        context,
        formatters,
      );
      const isStep = finding.type === "seasoningStep";
      return (
        <Notice
          key={finding.type}
          tone={SUCCESS_REMEDIES.includes(finding.remedy) ? "success" : tone}
          icon={icon}
          title={isStep ? summary : headline}
          body={isStep ? steps.join(" ") : `${evidence} ${steps.join(" ") || summary}`}
        />
      );
    });
}
