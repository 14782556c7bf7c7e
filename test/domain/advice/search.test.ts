import { searchAdvice, type AdviceEntry } from "@/domain/advice/search";

function buildEntry(overrides: Partial<AdviceEntry>): AdviceEntry {
  return { id: "entry", kind: "qa", title: "Title", body: "Body.", ...overrides };
}

function searchBody(body: string, query: string) {
  return searchAdvice([buildEntry({ body })], query);
}

function getPassageText(body: string, query: string): string {
  return searchBody(body, query)
    .flatMap((match) => match.passage)
    .map((segment) => segment.text)
    .join("");
}

describe("searchAdvice matching", () => {
  it.each(["", "   ", "?!"])("returns no matches for the wordless query %j", (query) => {
    expect(searchBody("Does it seal?!", query)).toEqual([]);
  });

  it.each([
    ["case", "PAPER Strip"],
    ["word order", "strip paper"],
    ["extra spaces", "  paper   strip "],
    ["punctuation", "“paper-strip”?"],
  ])("ignores %s", (_description, query) => {
    expect(searchBody("Use a paper strip.", query)).toHaveLength(1);
  });

  it.each([
    ["Don’t soak it.", "don't"],
    ["Don't soak it.", "don’t"],
    ["Don’t soak it.", "dont"],
  ])("ignores the apostrophe of %j for the query %j", (body, query) => {
    expect(searchBody(body, query)).toHaveLength(1);
  });

  it.each([
    ["mould", "mold"],
    ["mouldy", "moldy"],
    ["analog", "analogue"],
  ])("finds %j by the spelling %j", (body, query) => {
    expect(searchBody(body, query)).toHaveLength(1);
  });

  it.each(["hygro", "moul", "mol", "analogu"])("matches the word prefix %j", (query) => {
    expect(searchBody("Mould on an analog hygrometer.", query)).toHaveLength(1);
  });

  it("does not match inside a word", () => {
    expect(searchBody("The paper slides out.", "lid")).toEqual([]);
  });

  it("requires every word of the query", () => {
    expect(searchBody("Use a paper strip.", "paper salt")).toEqual([]);
  });

  it("matches words divided between the title and the body", () => {
    const entry = buildEntry({ title: "Lid seal", body: "Use a paper strip." });

    expect(searchAdvice([entry], "lid paper")).toHaveLength(1);
  });

  it.each([".*", "s.lt", "[r-t]alt", "salt|sugar", "\\w+", "("])(
    "does not evaluate %j as a regular expression",
    (query) => {
      expect(searchBody("Damp salt.", query)).toEqual([]);
    },
  );

  it("does not match list numbers", () => {
    expect(searchBody("1. Fill the cap.\n2. Seal the bag.", "2")).toEqual([]);
  });
});

describe("searchAdvice ranking", () => {
  it("ranks a title match before a body match", () => {
    const entries = [
      buildEntry({ id: "body", body: "Use salt." }),
      buildEntry({ id: "title", title: "Salt test" }),
    ];

    expect(searchAdvice(entries, "salt").map(({ entry }) => entry.id)).toEqual(["title", "body"]);
  });

  it("keeps the input order for equal ranks", () => {
    const entries = [
      buildEntry({ id: "b", body: "Salt." }),
      buildEntry({ id: "a", body: "Salt." }),
    ];

    expect(searchAdvice(entries, "salt").map(({ entry }) => entry.id)).toEqual(["b", "a"]);
  });
});

describe("searchAdvice passage", () => {
  const padding = "word ".repeat(50);

  it("is the sentence that matches the most words", () => {
    const body = "Close the lid. A warped lid leaks. Leaks dry the box.";

    expect(getPassageText(body, "lid leaks")).toBe("A warped lid leaks.");
  });

  it("is the first sentence when only the title matches", () => {
    const entry = buildEntry({ title: "Lid seal", body: "Use paper. Pull gently." });

    expect(searchAdvice([entry], "seal")[0]?.passage).toEqual([
      { text: "Use paper.", isMatch: false },
    ]);
  });

  it("does not end at a decimal point", () => {
    expect(getPassageText("Salt holds 75.5% here. Wait.", "salt")).toBe("Salt holds 75.5% here.");
  });

  it.each(["## Test the lid", "- Test the lid", "1. Test the lid", "**Test** the **lid**"])(
    "omits the markdown syntax of %j",
    (line) => {
      expect(getPassageText(`Introduction.\n\n${line}\n`, "lid")).toBe("Test the lid");
    },
  );

  it("marks matching words in their original spelling", () => {
    expect(searchBody("Mould is rare below 65%.", "65 mold")[0]?.passage).toEqual([
      { text: "Mould", isMatch: true },
      { text: " is rare below ", isMatch: false },
      { text: "65", isMatch: true },
      { text: "%.", isMatch: false },
    ]);
  });

  it("has at most 160 characters between its ellipses", () => {
    expect(getPassageText(`${padding}salt ${padding}end.`, "salt")).toMatch(/^….{1,160}…$/);
  });

  it("keeps a match at the start of a long sentence", () => {
    expect(getPassageText(`Salt ${padding}end.`, "salt")).toMatch(/^Salt .* word…$/);
  });

  it("keeps a match at the end of a long sentence", () => {
    expect(getPassageText(`${padding}salt.`, "salt")).toMatch(/^…word .* salt\.$/);
  });
});
