import { useState } from "react";

import { AdviceIndex } from "@/components/advice/AdviceIndex";
import { Disclaimer } from "@/components/advice/Disclaimer";
import { FirstAidCard } from "@/components/advice/FirstAidCard";
import { SearchField } from "@/components/advice/SearchField";
import { SearchResults } from "@/components/advice/SearchResults";
import { MainHeader } from "@/components/shell/MainHeader";
import { KeyboardScreen } from "@/components/ui/Screen";

export default function AdviceRoute() {
  const [query, setQuery] = useState("");
  const hasQuery = query.trim() !== "";
  return (
    <KeyboardScreen header={<MainHeader />}>
      <SearchField query={query} onChange={setQuery} />
      {hasQuery && <SearchResults query={query} />}
      <FirstAidCard />
      {!hasQuery && <AdviceIndex />}
      <Disclaimer />
    </KeyboardScreen>
  );
}
