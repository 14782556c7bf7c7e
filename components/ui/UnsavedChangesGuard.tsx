import { router, useNavigation, useRoute } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type Control, type FieldValues, useFormState } from "react-hook-form";

import { useConfirm } from "@/hooks/useConfirm";

interface UnsavedChangesGuardProps<Fields extends FieldValues, Output> {
  control: Control<Fields, unknown, Output>;
  /** Read when leaving, since a save navigates before the form's state renders. */
  isSaved: () => boolean;
}

/** Requests a confirmation before any navigation removes the screen of a dirty form. */
export function UnsavedChangesGuard<Fields extends FieldValues, Output>({
  control,
  isSaved,
}: UnsavedChangesGuardProps<Fields, Output>) {
  const navigation = useNavigation();
  const route = useRoute();
  const { isDirty } = useFormState({ control });
  const requestConfirmation = useConfirm();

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
      requestConfirmation({
        icon: "create",
        title: "Discard your changes?",
        body: "What you entered has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        actionName: "close the form",
        onConfirm: () => navigation.dispatch(data.action),
      });
    }
  });

  return null;
}
