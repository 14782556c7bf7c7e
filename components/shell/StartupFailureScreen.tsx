import { StyleSheet, View } from "react-native";

import { RestoreFlow } from "@/components/settings/RestoreFlow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAction } from "@/hooks/useAction";
import { useConfirm } from "@/hooks/useConfirm";
import { useAppDispatch } from "@/hooks/useStore";
import type { StartupFailure } from "@/store/startup/slice";
import { startApp, startWithEmptyDatabase } from "@/store/startup/thunks";
import { layout } from "@/styles/layout";
import { showToast } from "@/utils/toast";

const FAILURE_MESSAGES = {
  databaseError: {
    title: "Your data could not be opened",
    body: "Nothing has been changed or deleted. If trying again does not help, free up some storage and restart your phone.",
  },
  newerDatabase: {
    title: "Please update Humidor Care",
    body: "Your data was saved by a newer version of the app. It has not been changed, and will open again once you update.",
  },
};

function RecoveryOptions() {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  function confirmEmptyDatabase() {
    requestConfirmation({
      icon: "refresh",
      title: "Start afresh?",
      body: "The app opens empty, without your humidors, readings and reminders. The unreadable file is no longer used, but stays on this phone until you delete all data.",
      confirmLabel: "Start empty",
      requiresHold: true,
      actionName: "start afresh",
      onConfirm: () => dispatch(startWithEmptyDatabase()),
    });
  }

  return (
    <>
      <SectionHeading variant="title" title="If it still will not open" />
      <RowGroup>
        <RestoreFlow
          renderTrigger={(triggerProps) => (
            <ListRow icon="download-outline" title="Restore from an export" {...triggerProps} />
          )}
        />
        <ListRow icon="refresh" title="Start afresh" onPress={confirmEmptyDatabase} />
      </RowGroup>
      <AppText variant="small" color="textMuted">
        Either way, the unreadable file is kept on this phone.
      </AppText>
    </>
  );
}

export function StartupFailureScreen({ failure }: { failure: StartupFailure }) {
  const dispatch = useAppDispatch();
  const { runAction } = useAction();

  async function retryStartup() {
    const isStarted = await dispatch(startApp());
    if (!isStarted) showToast("error", "Your data still cannot be opened.");
  }

  return (
    <Screen
      footer={
        <Button label="Try again" onPress={() => runAction("open your data", retryStartup)} />
      }
    >
      <View style={[layout.stack, styles.content]}>
        <EmptyState icon="alert-circle" tone="danger" {...FAILURE_MESSAGES[failure]} />
        {failure === "databaseError" && <RecoveryOptions />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
