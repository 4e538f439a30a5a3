import { signOut } from "@/lib/account";
import { formatCount } from "@/lib/format";
import { useQueuedEdits } from "@/lib/offline/shift-edits";
import { requestConfirmation } from "@/lib/state/confirmation-store";

/** Returns a handler that asks for confirmation, warning about unsent edits, and signs out. */
export function useSignOut(): () => Promise<void> {
  const unsentCount = useQueuedEdits().length;

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: "Sign out?",
      message:
        unsentCount > 0
          ? `You have ${formatCount(unsentCount, "unsent shift edit")}, which will be lost if you sign out now.`
          : "You won't get reminders on this device until you sign in again.",
      confirmLabel: "Sign out",
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await signOut();
  };
}
