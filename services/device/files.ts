import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { TextDecoder } from "node:util";

import type { FileService } from "../types";

const EXPORT_DIRECTORY_NAME = "exports";
/** The cache subdirectory to which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";
const MIME_TYPES = { json: "application/json", csv: "text/csv" };

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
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

  async pickTextFile(maxBytes) {
    // File providers can report JSON as application/octet-stream, so no type is excluded.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return { status: "canceled" };

    const file = new File(asset.uri);
    try {
      if (file.size > maxBytes) return { status: "tooLarge" };
      // Unlike `file.text()` on Android, `TextDecoder` removes a byte order mark.
      return {
        status: "picked",
        name: asset.name,
        text: new TextDecoder().decode(await file.bytes()),
      };
    } finally {
      deleteIfExists(file);
    }
  },

  async deleteCachedFiles() {
    deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
