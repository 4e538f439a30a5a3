import type { Conversation } from "@rotapin/core/schemas/chat";
import { formatTime } from "@rotapin/core/time/format";
import { toWallTime } from "@rotapin/core/time/zones";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { Pressable, ScrollView, View } from "react-native";
import {
  Avatar,
  Button,
  CountBadge,
  Divider,
  EmptyState,
  Text,
  VirtualList,
} from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useToday } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatMessagePreview } from "@/lib/chat/message-preview";
import { formatRelativeDate } from "@/lib/format-time";
import { useChatStore } from "@/lib/state/chat-store";
import { useRootNavigation } from "@/navigation/stack";

interface ConversationRowProps {
  conversation: Conversation;
  /** Replaces the preview while the conversation has text that is not sent. */
  unsentLabel: string | null;
}

function LastActivity({ instant }: { instant: string }) {
  const display = useTimeDisplay();
  const today = useToday();
  const { date } = toWallTime(instant, display.timeZone);
  return (
    <Text variant="caption">
      {date === today ? formatTime(instant, display) : formatRelativeDate(date, today)}
    </Text>
  );
}

function ConversationRow({ conversation, unsentLabel }: ConversationRowProps) {
  const navigation = useRootNavigation();
  const { peer, lastMessage, unreadCount } = conversation;
  if (!peer) return null;
  const prefix = lastMessage?.authorId === peer.userId ? "" : "You: ";
  const previewColor = unreadCount > 0 ? "ink" : "muted";
  return (
    <Pressable
      role="button"
      testID="direct-conversation"
      onPress={() => navigation.navigate("DirectChat", { userId: peer.userId })}
      className="flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <Avatar userId={peer.userId} name={peer.displayName} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {peer.displayName}
          </Text>
          {lastMessage && <LastActivity instant={lastMessage.createdAt} />}
        </View>
        <View className="flex-row items-center gap-2">
          <Text color={unsentLabel ? "danger" : previewColor} numberOfLines={1} className="flex-1">
            {unsentLabel ?? (lastMessage && prefix + formatMessagePreview(lastMessage))}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}

interface DirectConversationListProps {
  conversations: Conversation[];
  onCompose: () => void;
}

export function DirectConversationList({ conversations, onCompose }: DirectConversationListProps) {
  const bottomInset = useBottomInset();
  const { outbox, draftsByConversation } = useChatStore();

  function getUnsentLabel({ id }: Conversation) {
    if (outbox.some(({ conversationId }) => conversationId === id)) return "Message not sent yet";
    const draft = draftsByConversation[id];
    return draft ? `Draft: ${draft.body || "attachment"}` : null;
  }

  const rows = conversations
    .filter(({ kind }) => kind === "direct")
    .map((conversation) => ({ conversation, unsentLabel: getUnsentLabel(conversation) }))
    .filter(({ conversation, unsentLabel }) => conversation.lastMessage || unsentLabel);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
        <EmptyState
          icon={MessageCircle}
          title="No direct messages"
          message="Write to one teammate without giving out your number."
        >
          <Button variant="soft" label="Write to a teammate" onPress={onCompose} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={rows}
      keyExtractor={({ conversation }) => conversation.id}
      renderItem={({ item }) => <ConversationRow {...item} />}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 8 }}
    />
  );
}
