import type { Conversation, Message } from "@rotapin/core/schemas/chat";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ActionSheet, type SheetAction } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { copyText } from "@/lib/device/clipboard";
import { formatTimestamp } from "@/lib/format-time";
import { useDeleteMessage } from "@/lib/queries/moderation";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { ReportSheet } from "./ReportSheet";

interface MessageActionsProps {
  conversation: Conversation;
  /** Null while the menu is closed. */
  message: Message | null;
  onClose: () => void;
}

export function MessageActions({ conversation, message, onClose }: MessageActionsProps) {
  const [reportedMessageId, setReportedMessageId] = useState<string | null>(null);
  const deleteMessage = useDeleteMessage();
  const now = useNow();
  const display = useTimeDisplay();
  const isOwn = useCurrentUser().id === message?.authorId;
  const canModerate = useCurrentTeam().role === "admin" && conversation.kind === "team";

  async function confirmDelete(messageId: string) {
    const isConfirmed = await requestConfirmation({
      title: "Delete this message?",
      message: "It will be deleted for everyone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deleteMessage.mutate(messageId);
  }

  function listActions({ id, body }: Message): SheetAction[] {
    const actions: SheetAction[] = [];
    if (body)
      actions.push({ label: "Copy text", icon: Copy, onPress: () => copyText(body, "Message") });
    if (!isOwn) {
      actions.push({
        label: "Report to admins",
        icon: Flag,
        onPress: () => setReportedMessageId(id),
      });
    }
    if (isOwn || canModerate) {
      actions.push({
        label: "Delete message",
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmDelete(id),
      });
    }
    return actions;
  }

  return (
    <>
      <ActionSheet
        isOpen={message !== null}
        onClose={onClose}
        title="Message"
        subtitle={
          message
            ? `${message.authorName} · ${formatTimestamp(message.createdAt, now, display)}`
            : ""
        }
        actions={message ? listActions(message) : []}
      />
      {reportedMessageId && (
        <ReportSheet messageId={reportedMessageId} onClose={() => setReportedMessageId(null)} />
      )}
    </>
  );
}
