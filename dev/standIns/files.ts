import type { FileService } from "@/services/types";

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

/** Replaces the share sheet with a download, and the file picker with the browser's. */
export const previewFileService: FileService = {
  async shareTextFile({ name, format, content }) {
    const objectUrl = URL.createObjectURL(new Blob([content], { type: MIME_TYPES[format] }));
    objectUrls.push(objectUrl);

    const link = document.createElement("a");
    link.href = objectUrl;
    link.download = name;
    link.click();
  },

  async pickTextFile(maxBytes) {
    const file = await openFileChooser();
    if (!file) return { status: "canceled" };
    if (file.size > maxBytes) return { status: "tooLarge" };
    return { status: "picked", name: file.name, text: await file.text() };
  },

  async deleteCachedFiles() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },
};
