import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { fileService } from "@/services/device/files";
import type { TextFile } from "@/services/types";

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const EXPORT: TextFile = { name: "export.json", format: "json", content: '{"name":"Büro"}' };

function getExportedFile(): File {
  return new File(Paths.cache, "exports", EXPORT.name);
}

/** Makes the picker return a cached copy with `content`, and returns that copy. */
function stubPickedFile(content: string): File {
  const file = new File(Paths.cache, "DocumentPicker", "copy.json");
  file.create({ intermediates: true });
  file.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: "export.json", lastModified: 0 }],
  });
  return file;
}

afterEach(() => {
  jest.clearAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
});

describe("shareTextFile", () => {
  it.each([
    ["json", "application/json"],
    ["csv", "text/csv"],
  ] as const)("shares %s as %s", async (format, mimeType) => {
    await fileService.shareTextFile({ ...EXPORT, format });

    expect(shareAsync).toHaveBeenCalledWith(getExportedFile().uri, { mimeType });
  });

  it("keeps the file readable after the share sheet closes", async () => {
    await fileService.shareTextFile(EXPORT);

    expect(await getExportedFile().text()).toBe('{"name":"Büro"}');
  });

  it("replaces an earlier export with the same name", async () => {
    await fileService.shareTextFile(EXPORT);

    await fileService.shareTextFile({ ...EXPORT, content: "{}" });

    expect(await getExportedFile().text()).toBe("{}");
  });

  it("deletes the file when sharing fails", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Sharing unavailable"));

    await expect(fileService.shareTextFile(EXPORT)).rejects.toThrow("Sharing unavailable");

    expect(getExportedFile().exists).toBe(false);
  });

  it("deletes the partial file when the write fails", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      getExportedFile().create();
      throw new Error("Disk full");
    });

    await expect(fileService.shareTextFile(EXPORT)).rejects.toThrow("Disk full");

    expect(getExportedFile().exists).toBe(false);
  });
});

it("has saveTextFile only on Android", () => {
  expect(fileService.saveTextFile !== null).toBe(Platform.OS === "android");
});

if (Platform.OS === "android") {
  describe("saveTextFile", () => {
    const pickDirectory = jest.spyOn(Directory, "pickDirectoryAsync");

    it("reports a canceled picker", async () => {
      pickDirectory.mockRejectedValue(
        Object.assign(new Error("Canceled"), { code: "ERR_PICKER_CANCELLED" }),
      );

      expect(await fileService.saveTextFile(EXPORT)).toBe("canceled");
    });

    it("rejects when the picker fails", async () => {
      pickDirectory.mockRejectedValue(new Error("Activity not found"));

      await expect(fileService.saveTextFile(EXPORT)).rejects.toThrow("Activity not found");
    });

    it("deletes the partial file when the write fails", async () => {
      pickDirectory.mockResolvedValue(Paths.cache);
      jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
        throw new Error("Disk full");
      });

      await expect(fileService.saveTextFile(EXPORT)).rejects.toThrow("Disk full");

      expect(Paths.cache.list()).toEqual([]);
    });
  });
}

describe("pickFile", () => {
  it("accepts any file type", async () => {
    stubPickedFile("{}");

    await fileService.pickFile(100);

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: "*/*" }));
  });

  it("reports a canceled picker", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile(100)).toEqual({ status: "canceled" });
  });

  it("returns the original name and the bytes", async () => {
    stubPickedFile("ü");

    const { name, bytes } = await fileService.pickFile(100);

    expect([name, ...bytes]).toEqual(["export.json", 0xc3, 0xbc]);
  });

  it.each([
    [5, "picked"],
    [4, "tooLarge"],
  ])("reports 5 bytes with maxBytes=%i as %s", async (maxBytes, status) => {
    stubPickedFile("12345");

    expect(await fileService.pickFile(maxBytes)).toMatchObject({ status });
  });

  it.each([5, 4])("deletes the cached copy of 5 bytes with maxBytes=%i", async (maxBytes) => {
    const cachedCopy = stubPickedFile("12345");

    await fileService.pickFile(maxBytes);

    expect(cachedCopy.exists).toBe(false);
  });
});

describe("deleteCachedFiles", () => {
  it("deletes exports and picked copies, and nothing else", async () => {
    await fileService.shareTextFile(EXPORT);
    stubPickedFile("{}");
    new File(Paths.cache, "font.ttf").create();

    await fileService.deleteCachedFiles();

    expect(Paths.cache.list().map((entry) => entry.name)).toEqual(["font.ttf"]);
  });

  it("succeeds when nothing is cached", async () => {
    await expect(fileService.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
