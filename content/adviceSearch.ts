import { createSearch, type SearchDocument, type SearchMatch } from "@/domain/advice/search";

import { ADVICE_ENTRIES } from "./adviceEntries";
import type { DrawingName } from "./adviceTypes";
import { FIRST_AID_GUIDES } from "./firstAid";

interface AdviceDocument extends SearchDocument {
  drawing: DrawingName;
  href: string;
}

export type AdviceMatch = SearchMatch<AdviceDocument>;

let searchDocuments: ((query: string) => AdviceMatch[]) | undefined;

function listDocuments(): AdviceDocument[] {
  const entries = ADVICE_ENTRIES.map((entry) => ({ ...entry, href: `advice/${entry.id}` }));
  const guides = FIRST_AID_GUIDES.map(({ diagnosis, today, afterwards, ...guide }) => {
    const steps = [...today, ...afterwards].map(({ title, body }) => `${title}: ${body}`);
    return { ...guide, body: [diagnosis, ...steps].join("\n"), href: `first-aid/${guide.id}` };
  });
  return [...entries, ...guides];
}

/** Searches the advice entries and the first-aid guides. The first call builds the index. */
export function searchAdvice(query: string): AdviceMatch[] {
  searchDocuments ??= createSearch(listDocuments());
  return searchDocuments(query);
}
