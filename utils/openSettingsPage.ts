import { showToast } from "./toast";

export function openSettingsPage(openPage: () => Promise<void>): void {
  openPage().catch((error) => {
    console.warn("Opening a system settings page failed", error);
    showToast("error", "Could not open that page. Look for Humidor Care in your phone’s settings.");
  });
}
