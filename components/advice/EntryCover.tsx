import type { AdviceEntry } from "@/content/adviceTypes";

import { CoverCard } from "./CoverCard";

const WORDS_PER_MINUTE = 200;

export function EntryCover({
  entry,
  variant,
}: {
  entry: AdviceEntry;
  variant: "heading" | "tile";
}) {
  const minutes = Math.ceil(entry.body.split(/\s+/).length / WORDS_PER_MINUTE);
  const caption = entry.kind === "article" ? `${minutes} min read` : "Quick answer";
  return <CoverCard cover={entry} caption={caption} variant={variant} />;
}
