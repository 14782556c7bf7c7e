import type { FileService, TextFile } from "@/services/types";

const MIME_TYPES = { json: "application/json", csv: "text/csv" };

/** The counterpart of the phone's cached exports. */
const objectUrls: string[] = [];

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    const closeChooser = () => {
      input.remove();
      resolve(input.files?.[0]);
    };

    input.type = "file";
    input.hidden = true;
    input.addEventListener("change", closeChooser);
    input.addEventListener("cancel", closeChooser);
    document.body.append(input);
    input.click();
  });
}

function downloadFile({ name, format, content }: TextFile): void {
  const objectUrl = URL.createObjectURL(new Blob([content], { type: MIME_TYPES[format] }));
  objectUrls.push(objectUrl);

  const link = document.createElement("a");
  link.href = objectUrl;
  link.download = name;
  link.click();
}

async function saveTextFile(file: TextFile): Promise<"saved"> {
  downloadFile(file);
  return "saved";
}

/** Replaces sharing and saving with a download, and the file picker with the browser's. */
export function createPreviewFiles({ isAndroid }: { isAndroid: boolean }): FileService {
  return {
    shareTextFile: async (file) => downloadFile(file),
    saveTextFile: isAndroid ? saveTextFile : null,

    async pickFile(maxBytes) {
      const file = await openFileChooser();
      if (!file) return { status: "canceled" };
      if (file.size > maxBytes) return { status: "tooLarge" };
      return { status: "picked", name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },

    async deleteCachedFiles() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
  };
}
