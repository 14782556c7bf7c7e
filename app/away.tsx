import { parseISO } from "date-fns/parseISO";
import { Controller, useWatch } from "react-hook-form";

import { DayField } from "@/components/tasks/DayPicker";
import { RefillsBeforeLeaving } from "@/components/tasks/RefillsBeforeLeaving";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { useFormatters } from "@/context/FormattersContext";
import { addLocalDays, toLocalDate } from "@/domain/dates";
import { createAbsenceFormSchema, getFutureDateRange } from "@/domain/forms/dateForms";
import { isAway } from "@/domain/reminders/absence";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useSaveForm } from "@/hooks/useSaveForm";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectAwayUntil } from "@/store/settings/slice";
import { setAbsence } from "@/store/tasks/scheduleThunks";
import { goBack } from "@/utils/navigation";
import { formatCount } from "@/utils/plainText";
import { showToast } from "@/utils/toast";

const DAYS_PER_WEEK = 7;
const PRESET_WEEK_COUNTS = [1, 2, 3];

export default function AbsenceRoute() {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const { formatWeekdayDate } = useFormatters();
  const awayUntil = useAppSelector(selectAwayUntil);
  const today = toLocalDate(now);
  const range = getFutureDateRange(today);
  const { control, submitForm, setValue, isSaved } = useSaveForm({
    schema: createAbsenceFormSchema(range),
    defaultValues: {
      returnDate: isAway(awayUntil, today) ? awayUntil : addLocalDays(today, DAYS_PER_WEEK),
    },
    actionName: "pause the reminders",
    saveInput: (input) => dispatch(setAbsence(input.returnDate)).then(() => input.returnDate),
    onSaved(savedDate) {
      showToast(
        "success",
        `Reminders are paused until ${formatWeekdayDate(parseISO(savedDate), now)}`,
      );
      goBack();
    },
  });
  const returnDate = useWatch({ control, name: "returnDate" });
  const presets = PRESET_WEEK_COUNTS.map((weekCount) => ({
    value: addLocalDays(today, weekCount * DAYS_PER_WEEK),
    label: formatCount(weekCount, "week"),
  }));

  return (
    <Screen
      header={<BackHeader title="Going away" />}
      footer={<Button label="Pause reminders" onPress={submitForm} />}
    >
      <Card>
        <Controller
          control={control}
          name="returnDate"
          render={({ field, fieldState }) => (
            <DayField
              label="Back on"
              value={field.value}
              range={range}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <SegmentedControl
          label="Common choices"
          options={presets}
          value={returnDate}
          onChange={(date) =>
            setValue("returnDate", date, { shouldDirty: true, shouldValidate: true })
          }
        />
        <AppText variant="caption" color="textMuted">
          From now until that day nothing is due, and nothing is overdue when you return. Timers
          still alert.
        </AppText>
      </Card>
      <RefillsBeforeLeaving returnDate={returnDate} now={now} />
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
    </Screen>
  );
}
