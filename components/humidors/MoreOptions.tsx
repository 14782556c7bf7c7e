import { Controller, useFormState } from "react-hook-form";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Disclosure } from "@/components/ui/Disclosure";
import { NumberField, TextField } from "@/components/ui/TextField";
import { useFormatters } from "@/context/FormattersContext";
import { layout } from "@/styles/layout";

import { CardColorPicker } from "./CardColorPicker";
import type { HumidorControl } from "./useHumidorForm";

export function MoreOptions({ control }: { control: HumidorControl }) {
  const { temperatureUnit } = useFormatters();
  const { errors } = useFormState({ control, name: ["note", "maxTempC"] });
  return (
    <Card isFlush>
      <Disclosure
        title="More options"
        subtitle="Note, colour, temperature limit"
        mustExpand={!!(errors.note ?? errors.maxTempC)}
      >
        <View style={layout.stack}>
          <TextField
            control={control}
            name="note"
            label="Note"
            placeholder="Optional"
            multiline
            scrollEnabled={false}
          />
          <Controller
            control={control}
            name="cardColor"
            render={({ field }) => (
              <CardColorPicker value={field.value} onChange={field.onChange} />
            )}
          />
          <NumberField
            control={control}
            name="maxTempC"
            label="Temperature limit"
            unit={`°${temperatureUnit}`}
          />
          <AppText variant="caption" color="textMuted">
            Above this, the app says that the box is too warm.
          </AppText>
        </View>
      </Disclosure>
    </Card>
  );
}
