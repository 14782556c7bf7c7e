import { randomUUID } from "expo-crypto";

import { SystemDateTimeInput } from "@/components/ui/SystemDateTimeInput";
import { systemClock } from "@/services/clock";
import { createSqliteRepository } from "@/services/database/sqliteRepository";
import { openDatabase, quarantineService } from "@/services/device/database";
import { displayService } from "@/services/device/display";
import { fileService } from "@/services/device/files";
import { hapticsService } from "@/services/device/haptics";
import { getLocalePreferences } from "@/services/device/locale";
import { createNotificationService } from "@/services/device/notifications";
import { createSystemSettingsService } from "@/services/device/systemSettings";
import type { Services } from "@/services/types";

import { registerApp } from "./App";

const services: Services = {
  repository: createSqliteRepository(openDatabase),
  quarantine: quarantineService,
  notifications: createNotificationService(),
  haptics: hapticsService,
  files: fileService,
  systemSettings: createSystemSettingsService(),
  display: displayService,
  clock: systemClock,
  getLocalePreferences,
  createId: randomUUID,
  DateTimeInput: SystemDateTimeInput,
};

registerApp(services);
