import { reportFailure } from "./toast";

export function openSettingsPage(openPage: () => Promise<void>): void {
  openPage().catch((error) =>
    reportFailure(
      error,
      "Could not open that page. Look for Humidor Care in your phone’s settings.",
    ),
  );
}
