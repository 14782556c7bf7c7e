import { type ReactNode, useState } from "react";

import { FormattersContext } from "@/context/FormattersContext";
import { useServices } from "@/context/ServicesContext";
import { useAppForeground } from "@/hooks/useAppForeground";
import { useAppSelector } from "@/hooks/useStore";
import { selectTemperatureUnit } from "@/store/settings/slice";
import { createFormatters } from "@/utils/localeFormatters";

export function FormattersProvider({ children }: { children: ReactNode }) {
  const { getLocalePreferences } = useServices();
  const unit = useAppSelector(selectTemperatureUnit);
  const [locale, setLocale] = useState(getLocalePreferences);
  useAppForeground(() => setLocale(getLocalePreferences()));

  const formatters = createFormatters(locale, unit);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
