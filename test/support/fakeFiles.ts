import type { FileService, TextFile } from "@/services/types";

interface FakeFiles extends FileService {
  /** Every file that reached the share sheet, in order. */
  sharedFiles: TextFile[];
  /** The shared files that `deleteCachedFiles` has not deleted yet. */
  cachedFiles: TextFile[];
  /** Sets the content of the file that the user picks. `null`, the default, cancels the picker. */
  setPickedFile(content: string | Uint8Array | null, name?: string): void;
  rejectNextShare(): void;
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: TextFile[] = [];
  const cachedFiles: TextFile[] = [];
  let pickedBytes: Uint8Array | null = null;
  let shouldRejectShare = false;
  let pickedName = "";

  return {
    async shareTextFile(file) {
      if (shouldRejectShare) {
        shouldRejectShare = false;
        throw new Error(`Share rejected: name=${file.name}`);
      }
      sharedFiles.push(file);
      cachedFiles.push(file);
    },

    saveTextFile: null,

    async pickFile(maxBytes) {
      if (pickedBytes === null) return { status: "canceled" };
      if (pickedBytes.byteLength > maxBytes) return { status: "tooLarge" };
      return { status: "picked", name: pickedName, bytes: pickedBytes };
    },

    async deleteCachedFiles() {
      cachedFiles.length = 0;
    },

    sharedFiles,
    cachedFiles,
    setPickedFile(content, name = "picked-file") {
      pickedName = name;
      pickedBytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    },
    rejectNextShare() {
      shouldRejectShare = true;
    },
  };
}
