import { StyleSheet, View } from "react-native";

import { BareInput } from "@/components/ui/BareInput";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { CARD_SHADOW, radius, spacing, TOUCH_TARGET } from "@/styles/metrics";

const MAX_QUERY_LENGTH = 200;

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}) {
  const colors = useColors();
  return (
    <View style={[layout.row, styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" color="textMuted" />
      <BareInput
        aria-label="Search advice"
        placeholder="Search advice"
        returnKeyType="search"
        autoCapitalize="none"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textMuted"
          label="Clear search"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radius.pill, boxShadow: CARD_SHADOW },
  input: { flex: 1, minHeight: TOUCH_TARGET },
});
