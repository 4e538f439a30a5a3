import { signOut } from "@/lib/account";
import { formatCount } from "@/lib/format";
import { useQueuedEdits } from "@/lib/offline/shift-edits";
import { useChatStore } from "@/lib/state/chat-store";
import { requestConfirmation } from "@/lib/state/confirmation-store";

/** Returns a handler that asks for confirmation, warning about anything unsent, and signs out. */
export function useSignOut(): () => Promise<void> {
  const editCount = useQueuedEdits().length;
  const messageCount = useChatStore((state) => state.outbox.length);
  const unsentItems = [
    editCount > 0 && formatCount(editCount, "unsent shift edit"),
    messageCount > 0 && formatCount(messageCount, "unsent message"),
  ].filter(Boolean);

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: "Sign out?",
      message:
        unsentItems.length > 0
          ? `You have ${unsentItems.join(" and ")}, which will be lost if you sign out now.`
          : "You won't get reminders on this device until you sign in again.",
      confirmLabel: "Sign out",
      isDestructive: unsentItems.length > 0,
    });
    if (isConfirmed) await signOut();
  };
}
