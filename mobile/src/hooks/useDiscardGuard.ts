import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { requestConfirmation } from "@/lib/state/confirmation-store";

/**
 * Asks before the screen is closed while `hasUnsavedChanges` is true. Returns a function that
 * disables the guard; call it before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isDisabled.current ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "What you entered hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
