import { useFocusEffect } from "expo-router";
import { type ReactNode, useState } from "react";

import { NotFoundScreen } from "./NotFoundScreen";

interface RecordGateProps<Item> {
  record: Item | undefined;
  subject: string;
  /** Leaves the screen after its record was deleted. Must have a stable identity. */
  onDeleted: () => void;
  children: (record: Item) => ReactNode;
}

function DeletedRecord({ onDeleted }: { onDeleted: () => void }) {
  useFocusEffect(onDeleted);
  return null;
}

/** Renders a screen only while the record that its route names exists. */
export function RecordGate<Item>({ record, subject, onDeleted, children }: RecordGateProps<Item>) {
  const [existedOnMount] = useState(record !== undefined);
  if (record !== undefined) return children(record);
  return existedOnMount ? (
    <DeletedRecord onDeleted={onDeleted} />
  ) : (
    <NotFoundScreen subject={subject} />
  );
}
