import { SaltTestDrawing } from "@/components/drawings/SaltTestDrawing";
import { AppText } from "@/components/ui/AppText";
import { Disclosure } from "@/components/ui/Disclosure";
import { IllustratedRow, ILLUSTRATION_SIZE } from "@/components/ui/IllustratedRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SALT_TEST_HOURS } from "@/domain/calibration";

const STEPS = [
  {
    step: 1,
    title: "Dampen the salt",
    body: "Fill a bottle cap with table salt. Add drops of water until it is like wet sand, not dissolved.",
  },
  {
    step: 2,
    title: "Seal the bag",
    body: "Put the cap and the hygrometer in an airtight bag, without letting them touch.",
  },
  {
    step: 3,
    title: `Wait ${SALT_TEST_HOURS} hours`,
    body: "Keep it at a steady temperature. Read the hygrometer through the bag and enter what it shows.",
  },
] as const;

export function SaltTestGuide() {
  return (
    <>
      <SectionHeading title="Step by step" />
      <RowGroup>
        {STEPS.map(({ step, title, body }) => (
          <IllustratedRow
            key={step}
            drawing={<SaltTestDrawing step={step} size={ILLUSTRATION_SIZE} />}
            title={`${step}. ${title}`}
            body={body}
          />
        ))}
        <Disclosure title="My dial cannot be removed">
          <AppText variant="small" color="textMuted">
            Put a hygrometer that you have tested beside it, close the lid and wait a day. Enter the
            tested one’s corrected value as the reference, and the fixed dial’s value as what the
            hygrometer shows.
          </AppText>
        </Disclosure>
      </RowGroup>
    </>
  );
}
