import { listTargetHumidors, parseAdviceLink } from "@/domain/advice/links";
import { buildHumidor } from "@/test/support/builders";

describe("parseAdviceLink", () => {
  it.each([
    ["advice/lid-seal", { kind: "entry", entryId: "lid-seal" }],
    ["first-aid/dried-out", { kind: "firstAid", topic: "dried-out" }],
    ["humidor/soak", { kind: "humidor", screen: "soak" }],
    ["away", { kind: "absence" }],
  ])("parses %j", (href, expected) => {
    expect(parseAdviceLink(href)).toEqual(expected);
  });

  it.each(["https://example.invalid/advice/lid-seal", "humidor/unknown", "first-aid/", ""])(
    "returns null for %j",
    (href) => {
      expect(parseAdviceLink(href)).toBeNull();
    },
  );
});

describe("listTargetHumidors", () => {
  const soaked = buildHumidor({ id: "soaked", humidifierType: "soaked" });
  const packs = buildHumidor({ id: "packs", humidifierType: "packs" });

  it("returns only the origin humidor", () => {
    expect(listTargetHumidors("calibration", [soaked, packs], "packs")).toEqual([packs]);
  });

  it.each([undefined, "deleted"])("returns every humidor for the origin %s", (originId) => {
    expect(listTargetHumidors("calibration", [soaked, packs], originId)).toEqual([soaked, packs]);
  });

  it("returns only soaked humidifiers for the soak timer", () => {
    expect(listTargetHumidors("soak", [soaked, packs])).toEqual([soaked]);
  });

  it.each(["packs", "beads", "electronic"] as const)(
    "returns no soak timer target for an origin with %s",
    (humidifierType) => {
      const origin = buildHumidor({ id: "origin", humidifierType });

      expect(listTargetHumidors("soak", [soaked, origin], "origin")).toEqual([]);
    },
  );
});
