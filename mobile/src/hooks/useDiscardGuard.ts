import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmDiscard } from "@/lib/confirm-discard";
import { useUnloadGuard } from "./useUnloadGuard";

/**
 * Asks before the screen is closed while `hasUnsavedChanges` is true. Returns a function that
 * disables the guard; call it before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  useUnloadGuard(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave = isDisabled.current || (await confirmDiscard());
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
