import { Platform } from "react-native";

import { fillField, holdButton, openMenuItem, pressButton } from "@/test/support/interactions";

/** Starts on the empty Home, and ends on Home. */
export async function addFirstHumidor(name: string) {
  await pressButton("Add your first humidor");
  await fillField("Name", name);
  await pressButton("Save");
  await pressButton("Back");
}

/** Ends on Settings. Only Android asks for the `destination`. */
export async function exportFromSettings(destination = "Save to this phone") {
  await openMenuItem("Settings");
  await pressButton(/^Export all data/);
  if (Platform.OS === "android") await pressButton(destination);
}

export async function restoreExternalFile() {
  await pressButton("Restore from an export");
  await pressButton("Restore");
}

export async function deleteFromSettings() {
  await openMenuItem("Settings");
  await pressButton("Delete all data");
  await holdButton("Delete everything");
}
