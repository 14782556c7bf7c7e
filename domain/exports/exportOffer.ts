import { subDays } from "date-fns/subDays";

import type { Settings } from "@/domain/records";

export const EXPORT_OFFER_DAYS = 90;

/**
 * Returns the period whose records are unexported and older than `EXPORT_OFFER_DAYS`. Returns null
 * for that many days after an export or a dismissal.
 */
export function getExportOfferPeriod(
  { lastExportedAt, exportOfferDismissedAt }: Settings,
  now: Date,
): { since?: string; until: string } | null {
  const until = subDays(now, EXPORT_OFFER_DAYS).toISOString();
  const isRecent = (timestamp: string | null) => timestamp !== null && timestamp > until;
  if (isRecent(lastExportedAt) || isRecent(exportOfferDismissedAt)) return null;
  return { since: lastExportedAt ?? undefined, until };
}
