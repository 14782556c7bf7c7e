import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { IllustratedItem } from "@/content/adviceTypes";

import { DrawingRow } from "./DrawingRow";
import { useAdviceLinks } from "./useAdviceLinks";

export function IllustratedSection({ title, items }: { title: string; items: IllustratedItem[] }) {
  const { getLinkHandler, humidorSheet } = useAdviceLinks();
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {items.map(({ href, ...item }) => (
          <DrawingRow
            key={item.title}
            {...item}
            onPress={href ? getLinkHandler(href) : undefined}
          />
        ))}
      </RowGroup>
      {humidorSheet}
    </>
  );
}
