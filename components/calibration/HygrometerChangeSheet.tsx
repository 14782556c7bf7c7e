import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { DividedRows } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import type { HygrometerChange } from "@/domain/hygrometerChange";
import type { Humidor } from "@/domain/records";
import { useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";
import { spacing } from "@/styles/metrics";
import { formatOffset } from "@/utils/plainText";

interface HygrometerChangeSheetProps {
  humidorId: string;
  onSelect: (change: HygrometerChange) => void;
  /** Offers the answer that only the recorded type was wrong. */
  onKeepOffset?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

function describeOffset({ offset, offsetCalibratedAt }: Humidor): string {
  return offsetCalibratedAt ? `Offset ${formatOffset(offset)}` : "Not tested";
}

export function HygrometerChangeSheet({
  humidorId,
  onSelect,
  onKeepOffset,
  onClose,
  children,
}: HygrometerChangeSheetProps) {
  const otherHumidors = useAppSelector(selectHumidors).filter(({ id }) => id !== humidorId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const sourceRows = otherHumidors.map((source) => (
    <ListRow
      key={source.id}
      icon="cube"
      title={source.name}
      subtitle={describeOffset(source)}
      onPress={() => onSelect({ type: "moved", sourceHumidorId: source.id })}
    />
  ));
  const changeRows = (
    <DividedRows>
      <ListRow
        icon="add-circle"
        title="A new one"
        subtitle="No offset until you test it"
        onPress={() => onSelect({ type: "new" })}
      />
      {otherHumidors.length > 0 && (
        <ListRow
          icon="swap-horizontal"
          title="One from another humidor"
          subtitle="It brings its offset and test date"
          onPress={() => setIsChoosingSource(true)}
        />
      )}
      <ListRow
        icon="build"
        title="I adjusted it to the reference"
        subtitle="By its screw or button. It needs no offset"
        onPress={() => onSelect({ type: "adjusted" })}
      />
      {onKeepOffset && (
        <ListRow
          icon="checkmark"
          title="It is the same one"
          subtitle="The offset stays"
          onPress={onKeepOffset}
        />
      )}
    </DividedRows>
  );

  return (
    <Sheet
      icon="speedometer"
      tone="primary"
      title={isChoosingSource ? "From which humidor?" : "Which hygrometer is it now?"}
      onDismiss={onClose}
    >
      <AppText color="textMuted">
        {isChoosingSource
          ? "This humidor takes the offset shown. If you swapped two hygrometers, test the other one again."
          : "An offset belongs to one hygrometer. Your saved readings stay as they are."}
      </AppText>
      {!isChoosingSource && children}
      <View style={styles.rows}>
        {isChoosingSource ? <DividedRows>{sourceRows}</DividedRows> : changeRows}
      </View>
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
