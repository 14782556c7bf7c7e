import { addSeconds } from "date-fns/addSeconds";
import { parseISO } from "date-fns/parseISO";

import { getSaltTestEnd } from "@/domain/calibration";
import type { HumidorOverview } from "@/domain/records";
import {
  SOAK_ALARM_MINUTES,
  SOAK_ALARM_SECONDS,
  SOAK_WARNING_MINUTES,
  SOAK_WARNING_SECONDS,
} from "@/domain/soak";

import type { PlannedNotification } from "./notifications";

const SOAK_ALERTS = [
  {
    name: "warning",
    seconds: SOAK_WARNING_SECONDS,
    title: "You can remove it",
    text: `the humidifier has soaked for ${SOAK_WARNING_MINUTES} minutes.`,
  },
  {
    name: "alarm",
    seconds: SOAK_ALARM_SECONDS,
    title: "Remove now",
    text: `${SOAK_ALARM_MINUTES} minutes are up. Soaking longer risks bursting the humidifier.`,
  },
];

function planSoakAlerts({ humidor, openSoak }: HumidorOverview): PlannedNotification[] {
  if (!openSoak) return [];
  return SOAK_ALERTS.map(({ name, seconds, title, text }) => ({
    id: `soak-${openSoak.id}-${name}`,
    channel: "timers",
    fireAt: addSeconds(parseISO(openSoak.startedAt), seconds).toISOString(),
    title,
    body: `${humidor.name}: ${text}`,
    target: { type: "soak", humidorId: humidor.id },
  }));
}

function planSaltTestAlerts({ humidor }: HumidorOverview): PlannedNotification[] {
  if (!humidor.saltTestStartedAt) return [];
  return [
    {
      id: `salt-test-${humidor.id}`,
      channel: "timers",
      fireAt: getSaltTestEnd(humidor.saltTestStartedAt).toISOString(),
      title: "Your salt test is ready",
      body: `${humidor.name}: read the hygrometer through the bag and enter what it shows.`,
      target: { type: "saltTest", humidorId: humidor.id },
    },
  ];
}

export function planTimerAlerts(overviews: HumidorOverview[]): PlannedNotification[] {
  return [...overviews.flatMap(planSoakAlerts), ...overviews.flatMap(planSaltTestAlerts)];
}
