import { View } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { type ChoiceProps, SegmentedControl } from "@/components/ui/SegmentedControl";
import { UNIT_OPTIONS } from "@/content/temperatureUnits";
import type { Settings } from "@/domain/records";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectTemperatureUnit, selectThemeMode } from "@/store/settings/slice";
import { updateSettings } from "@/store/settings/thunks";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { reportFailure } from "@/utils/toast";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

function Preference<Value>({ icon, ...choice }: ChoiceProps<Value> & { icon: IconName }) {
  return (
    <>
      <View style={layout.row}>
        <Icon name={icon} size={22} />
        <AppText variant="bodyStrong">{choice.label}</AppText>
      </View>
      <SegmentedControl {...choice} />
    </>
  );
}

export function PreferencesCard() {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectTemperatureUnit);
  const mode = useAppSelector(selectThemeMode);
  const saveSettings = (changes: Partial<Settings>) =>
    dispatch(updateSettings(changes)).catch((error) => reportFailure("change the setting", error));

  return (
    <Card>
      <Preference
        icon="thermometer-outline"
        label="Temperature"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(tempUnit) => saveSettings({ tempUnit })}
      />
      <Divider bold />
      <Preference
        icon="moon-outline"
        label="Appearance"
        options={THEME_OPTIONS}
        value={mode}
        onChange={(themeMode) => saveSettings({ themeMode })}
      />
    </Card>
  );
}
