import { StyleSheet, View } from "react-native";

import { Button } from "./Button";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { Screen } from "./Screen";

interface MessageScreenProps extends Omit<EmptyStateProps, "action"> {
  actionLabel: string;
  onAction: () => void;
}

/** A screen with one message and one action. */
export function MessageScreen({ actionLabel, onAction, ...message }: MessageScreenProps) {
  return (
    <Screen footer={<Button label={actionLabel} onPress={onAction} />}>
      <View style={styles.center}>
        <EmptyState {...message} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: "center" },
});
