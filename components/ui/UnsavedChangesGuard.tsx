import { router, useNavigation, useRoute } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";

import { ConfirmSheet } from "./ConfirmSheet";

interface UnsavedChangesGuardProps<Fields extends FieldValues, Output> {
  control: Control<Fields, unknown, Output>;
  /** Read when leaving, since a save navigates before the form's state renders. */
  isSaved: () => boolean;
}

/** Asks before a changed form is left by the back button, a back swipe or any other navigation. */
export function UnsavedChangesGuard<Fields extends FieldValues, Output>({
  control,
  isSaved,
}: UnsavedChangesGuardProps<Fields, Output>) {
  const navigation = useNavigation();
  const route = useRoute();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  /** A notification can open screens above the form, and one of those can try to close it. */
  function closeCoveringScreens() {
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount = routes.length - 1 - routes.findIndex(({ key }) => key === route.key);
    if (coveringCount > 0) router.dismiss(coveringCount);
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved()) {
      navigation.dispatch(data.action);
    } else {
      closeCoveringScreens();
      setBlockedAction(data.action);
    }
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      icon="create"
      title="Discard your changes?"
      body="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
