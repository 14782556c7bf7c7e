import { useState } from "react";

import { AdviceIndex } from "@/components/advice/AdviceIndex";
import { Disclaimer } from "@/components/advice/Disclaimer";
import { SearchField } from "@/components/advice/SearchField";
import { SearchResults } from "@/components/advice/SearchResults";
import { MainHeader } from "@/components/shell/MainHeader";
import { KeyboardScreen } from "@/components/ui/Screen";

export default function AdviceRoute() {
  const [query, setQuery] = useState("");
  return (
    <KeyboardScreen header={<MainHeader />}>
      <SearchField query={query} onChange={setQuery} />
      {query.trim() === "" ? <AdviceIndex /> : <SearchResults query={query} />}
      <Disclaimer />
    </KeyboardScreen>
  );
}
