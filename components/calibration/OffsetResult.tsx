import { type Control, useWatch } from "react-hook-form";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice, type NoticeContent } from "@/components/ui/Notice";
import { useFormatters } from "@/context/FormattersContext";
import {
  calculateOffset,
  classifyOffset,
  correctHumidity,
  type OffsetClass,
} from "@/domain/calibration";
import type { CalibrationInput } from "@/domain/forms/calibrationForm";
import { parseHumidity } from "@/domain/forms/fields";
import type { HygrometerChange } from "@/domain/hygrometerChange";
import { OFFSET_LIMITS } from "@/domain/limits";
import type { Humidor } from "@/domain/records";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { layout } from "@/styles/layout";
import { formatOffset } from "@/utils/plainText";

import { OffsetDial } from "./OffsetDial";

const SAMPLE_RAW_RH = 62;

export const LARGE_OFFSET_WARNING =
  "This offset is larger than typical; repeat the test or replace the hygrometer.";

const OFFSET_NOTICES: Record<OffsetClass, NoticeContent | null> = {
  typical: null,
  large: {
    tone: "warning",
    icon: "alert-circle",
    title: "Check this result",
    body: LARGE_OFFSET_WARNING,
  },
  rejected: {
    tone: "danger",
    icon: "close-circle",
    title: "Too far off to correct",
    body: `An offset beyond ±${OFFSET_LIMITS.max} cannot be saved. Adjust the hygrometer if it has a screw or a button, or replace it.`,
  },
};

function OffsetHeadline({ title, caption }: { title: string; caption: string | null }) {
  return (
    <View>
      <AppText variant="numberLarge" isCentered>
        {title}
      </AppText>
      {caption && (
        <AppText variant="small" color="textMuted" isCentered>
          {caption}
        </AppText>
      )}
    </View>
  );
}

function CurrentOffset({ humidor: { offset, offsetCalibratedAt } }: { humidor: Humidor }) {
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  return offsetCalibratedAt ? (
    <OffsetHeadline
      title={`Currently ${formatOffset(offset)}`}
      caption={`Tested on ${formatDate(offsetCalibratedAt, now)}. A new result replaces it.`}
    />
  ) : (
    <OffsetHeadline title="Not tested" caption="Readings are saved as they are displayed." />
  );
}

function NewOffset({
  referenceRh,
  displayedRh,
  onChange,
}: CalibrationInput & Pick<OffsetResultProps, "onChange">) {
  const offset = calculateOffset(referenceRh, displayedRh);
  const offsetClass = classifyOffset(offset);
  const notice = OFFSET_NOTICES[offsetClass];
  const title = `Offset ${formatOffset(offset)}`;
  const sample = `A displayed ${SAMPLE_RAW_RH} will be saved as ${correctHumidity(SAMPLE_RAW_RH, offset)}.`;
  useAnnouncement(`${title}. ${notice?.body ?? sample}`);
  return (
    <>
      <OffsetHeadline title={title} caption={offsetClass === "rejected" ? null : sample} />
      {notice && <Notice {...notice} />}
      {offset !== 0 && offsetClass !== "rejected" && (
        <AppText variant="small" color="textMuted">
          Save this offset, or set the hygrometer itself to {referenceRh} by its screw or button. Do
          only one: both would correct twice.
        </AppText>
      )}
      {offset !== 0 && (
        <Button
          label={`I adjusted it to ${referenceRh}`}
          variant="tonal"
          shape="pill"
          onPress={() => onChange({ type: "adjusted" })}
        />
      )}
      {offsetClass !== "typical" && (
        <Button
          label="I replaced it with a new one"
          variant="tonal"
          shape="pill"
          onPress={() => onChange({ type: "new" })}
        />
      )}
    </>
  );
}

interface OffsetResultProps {
  control: Control<Record<keyof CalibrationInput, string>, unknown, CalibrationInput>;
  humidor: Humidor;
  onChange: (change: HygrometerChange) => void;
}

/** Ignores a single digit, which is a number still being typed. */
function parseCompleteHumidity(text: string): number | null {
  return text.trim().length < 2 ? null : parseHumidity(text);
}

export function OffsetResult({ control, humidor, onChange }: OffsetResultProps) {
  const referenceRh = parseCompleteHumidity(useWatch({ control, name: "referenceRh" }));
  const displayedRh = parseCompleteHumidity(useWatch({ control, name: "displayedRh" }));
  const testedRh =
    humidor.offsetCalibratedAt && referenceRh !== null ? referenceRh - humidor.offset : null;
  const shownRh = displayedRh ?? testedRh;

  return (
    <View style={layout.stack}>
      <OffsetDial
        referenceRh={shownRh === null ? null : referenceRh}
        displayedRh={shownRh}
        range={humidor}
      />
      {referenceRh === null || displayedRh === null ? (
        <CurrentOffset humidor={humidor} />
      ) : (
        <NewOffset referenceRh={referenceRh} displayedRh={displayedRh} onChange={onChange} />
      )}
    </View>
  );
}
