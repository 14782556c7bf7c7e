import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileService, TextFile } from "../types";

const EXPORT_DIRECTORY_NAME = "exports";
/** The cache subdirectory to which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";
/** The code of `PickerCancelledException` on Android. */
const PICKER_CANCELED_CODE = "ERR_PICKER_CANCELLED";
const MIME_TYPES = { json: "application/json", csv: "text/csv" };

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Object && "code" in error && error.code === PICKER_CANCELED_CODE)
      return null;
    throw error;
  }
}

async function saveTextFile({ name, format, content }: TextFile): Promise<"saved" | "canceled"> {
  const directory = await pickDirectory();
  if (!directory) return "canceled";

  const file = directory.createFile(name, MIME_TYPES[format]);
  try {
    file.write(content);
    return "saved";
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

export const fileService: FileService = {
  async shareTextFile({ name, format, content }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    try {
      file.write(content);
      // The file stays on success: on Android the receiving app may read it after this resolves.
      await shareAsync(file.uri, { mimeType: MIME_TYPES[format] });
    } catch (error) {
      deleteIfExists(file);
      throw error;
    }
  },

  saveTextFile: Platform.OS === "android" ? saveTextFile : null,

  async pickFile(maxBytes) {
    // File providers can report JSON as application/octet-stream, so no type is excluded.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return { status: "canceled" };

    const file = new File(asset.uri);
    try {
      if (file.size > maxBytes) return { status: "tooLarge" };
      return { status: "picked", name: asset.name, bytes: await file.bytes() };
    } finally {
      deleteIfExists(file);
    }
  },

  async deleteCachedFiles() {
    deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
