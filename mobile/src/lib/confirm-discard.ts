import { requestConfirmation } from "./state/confirmation-store";

/** Resolves with true if the user agrees to lose a form's unsaved changes. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: "Discard your changes?",
    message: "What you entered hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}
