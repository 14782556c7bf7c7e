import { createSearch, type SearchDocument } from "@/domain/advice/search";

function buildDocument(overrides: Partial<SearchDocument>): SearchDocument {
  return { id: "entry", title: "Title", keywords: "", body: "Body.", ...overrides };
}

function searchBody(body: string, query: string) {
  return createSearch([buildDocument({ body })])(query);
}

function listResultIds(documents: SearchDocument[], query: string): string[] {
  return createSearch(documents)(query).map(({ document }) => document.id);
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
    ["The maker’s advice.", "maker's"],
    ["The maker's advice.", "maker’s"],
    ["The maker’s advice.", "makers"],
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

  it.each(["hygro", "moul", "hygromete"])("matches the word prefix %j", (query) => {
    expect(searchBody("Mould on an analog hygrometer.", query)).toHaveLength(1);
  });

  it("does not match inside a word", () => {
    expect(searchBody("The paper slides out.", "lid")).toEqual([]);
  });

  it("keeps a match when another term is unknown", () => {
    expect(searchBody("Use a paper strip.", "paper xylophone")).toHaveLength(1);
  });

  it("does not match stop words", () => {
    expect(searchBody("How do I soak it?", "how do I")).toEqual([]);
  });

  it.each(["calibrating", "calibrated", "calibration"])("matches the stem of %j", (query) => {
    expect(searchBody("Calibrate it.", query)).toHaveLength(1);
  });

  it.each(["hygromter", "hygormeter", "higrometer"])("matches the mistyped term %j", (query) => {
    expect(searchBody("Test the hygrometer.", query)).toHaveLength(1);
  });

  it("does not apply fuzzy matching to an indexed term", () => {
    const documents = [
      buildDocument({ id: "soak", body: "Soak." }),
      buildDocument({ id: "soap", body: "Soap." }),
    ];

    expect(listResultIds(documents, "soak")).toEqual(["soak"]);
  });

  it("matches a keyword", () => {
    expect(listResultIds([buildDocument({ id: "beetles", keywords: "bugs" })], "bug")).toEqual([
      "beetles",
    ]);
  });

  it("does not match a link target", () => {
    expect(searchBody("[Test it](humidor/calibration).", "calibration")).toEqual([]);
  });

  it.each([".*", "\\w+", "("])("does not evaluate %j as a regular expression", (query) => {
    expect(searchBody("Damp salt.", query)).toEqual([]);
  });
});

describe("searchAdvice ranking", () => {
  it("ranks a title match before a body match", () => {
    const entries = [
      buildDocument({ id: "body", body: "Use salt." }),
      buildDocument({ id: "title", title: "Salt test" }),
    ];

    expect(listResultIds(entries, "salt")).toEqual(["title", "body"]);
  });

  it("keeps the input order for equal ranks", () => {
    const entries = [
      buildDocument({ id: "b", body: "Salt." }),
      buildDocument({ id: "a", body: "Salt." }),
    ];

    expect(listResultIds(entries, "salt")).toEqual(["b", "a"]);
  });
});

describe("searchAdvice passage", () => {
  it("is the sentence that matches the most words", () => {
    const body = "Close the lid. A warped lid leaks. Leaks dry the box.";

    expect(getPassageText(body, "lid leaks")).toBe("A warped lid leaks.");
  });

  it("is the first sentence when the title has every matched term", () => {
    const entry = buildDocument({ title: "Lid seal", body: "Use paper. Test the seal." });

    expect(createSearch([entry])("seal")[0]?.passage).toEqual([
      { text: "Use paper.", isMatch: false },
    ]);
  });

  it("does not end at a decimal point", () => {
    expect(getPassageText("Salt holds 75.5% here. Wait.", "salt")).toBe("Salt holds 75.5% here.");
  });

  it.each([
    "[Test](advice/lid-seal) the lid",
    "- Test the lid",
    "1. Test the lid",
    "**Test** the **lid**",
  ])("omits the markdown syntax of %j", (line) => {
    expect(getPassageText(`Introduction.\n\n${line}\n`, "lid")).toBe("Test the lid");
  });

  it("marks matching words in their original spelling", () => {
    expect(searchBody("Mould is rare below 65%.", "65 mold")[0]?.passage).toEqual([
      { text: "Mould", isMatch: true },
      { text: " is rare below ", isMatch: false },
      { text: "65", isMatch: true },
      { text: "%.", isMatch: false },
    ]);
  });
});
