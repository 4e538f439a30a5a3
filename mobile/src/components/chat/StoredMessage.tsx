import type { Message } from "@rotapin/core/schemas/chat";
import { formatTime } from "@rotapin/core/time/format";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ScanLine from "lucide-react-native/icons/scan-line";
import { Pressable, View } from "react-native";
import { RequestChatCard } from "@/components/swaps/RequestChatCard";
import { Avatar, Button, IconButton, LabeledDivider, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useToday } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import type { StoredMessageRow } from "@/lib/chat/message-rows";
import { mergeClasses } from "@/lib/class-names";
import { formatRelativeDate } from "@/lib/format-time";
import { useRootNavigation } from "@/navigation/stack";
import { MessageBubble } from "./MessageBubble";
import { MessagePhoto } from "./MessagePhoto";

interface StoredMessageProps {
  row: StoredMessageRow;
  onOpenActions: (message: Message) => void;
}

function DaySeparator({ date }: { date: string }) {
  const today = useToday();
  return <LabeledDivider title={formatRelativeDate(date, today)} className="pt-4" />;
}

function AuthorButton({ message: { authorId, authorName } }: { message: Message }) {
  const navigation = useRootNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`Open ${authorName}'s profile`}
      onPress={() => navigation.navigate("MemberProfile", { userId: authorId })}
      className="h-11 w-11 active:opacity-70"
    >
      <Avatar userId={authorId} name={authorName} />
    </Pressable>
  );
}

function MessageContent({ row: { message, isGroupStart }, onOpenActions }: StoredMessageProps) {
  const navigation = useRootNavigation();
  const isOwn = useCurrentUser().id === message.authorId;
  const isAdmin = useCurrentTeam().role === "admin";
  const { id, body, photo, shiftId, swapRequestId } = message;
  const openActions = () => onOpenActions(message);

  if (message.isDeleted) {
    return (
      <View className="rounded-[18px] border border-line px-3.5 py-2">
        <Text color="muted">Message deleted</Text>
      </View>
    );
  }
  // The keys reset the state of attachments when the list recycles this row.
  return (
    <>
      {swapRequestId && <RequestChatCard key={swapRequestId} requestId={swapRequestId} />}
      {photo && <MessagePhoto key={id} message={message} size={photo} onLongPress={openActions} />}
      <MessageBubble
        body={body}
        shiftId={swapRequestId ? null : shiftId}
        isOwn={isOwn}
        hasTail={isGroupStart || !!photo || !!swapRequestId}
        onOpenActions={openActions}
      />
      {photo && isAdmin && (
        <Button
          variant="outline"
          icon={ScanLine}
          label="Import this schedule"
          onPress={() => navigation.navigate("ImportPhoto", { messageId: id })}
          className="w-60 max-w-full"
        />
      )}
    </>
  );
}

export function StoredMessage({ row, onOpenActions }: StoredMessageProps) {
  const { message, separatorDate, isGroupStart } = row;
  const isOwn = useCurrentUser().id === message.authorId;
  const time = formatTime(message.createdAt, useTimeDisplay());
  // Pressing a photo or a shift card opens it, so without text there is nothing else to press.
  const needsActionsButton = !message.body && !message.isDeleted && !message.swapRequestId;

  return (
    <>
      {separatorDate && <DaySeparator date={separatorDate} />}
      <View
        testID="chat-message"
        className={mergeClasses("gap-1", isGroupStart ? "pt-2.5" : "pt-1")}
      >
        {isGroupStart && (
          <View className={mergeClasses("flex-row gap-2", isOwn ? "justify-end" : "pl-11")}>
            {!isOwn && (
              <Text
                variant="caption"
                color="ink"
                weight="semibold"
                numberOfLines={1}
                className="shrink"
              >
                {message.authorName}
              </Text>
            )}
            <Text variant="caption">{time}</Text>
          </View>
        )}
        <View className={isOwn ? "flex-row-reverse pl-11" : "flex-row pr-4"}>
          {!isOwn && (
            <View className="w-11">{isGroupStart && <AuthorButton message={message} />}</View>
          )}
          <View
            className={mergeClasses(
              "max-w-[520px] shrink gap-1",
              isOwn ? "items-end" : "items-start",
            )}
          >
            <MessageContent row={row} onOpenActions={onOpenActions} />
          </View>
          {needsActionsButton && (
            <IconButton
              icon={Ellipsis}
              label="Message options"
              onPress={() => onOpenActions(message)}
            />
          )}
        </View>
      </View>
    </>
  );
}
