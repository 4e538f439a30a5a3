import type { Conversation } from "@rotapin/core/schemas/chat";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useEffect, useMemo } from "react";
import { ScrollView, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Button, EmptyState, QueryState, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useReadTracking } from "@/hooks/useReadTracking";
import { buildMessageRows } from "@/lib/chat/message-rows";
import { removeFromOutbox } from "@/lib/chat/outbox";
import { getFirstName } from "@/lib/format";
import { useMessages } from "@/lib/queries/chat";
import { useChatStore } from "@/lib/state/chat-store";
import { MessageList } from "./MessageList";

function HistoryStatus({ query }: { query: ReturnType<typeof useMessages> }) {
  return (
    <View className="min-h-11 items-center justify-end">
      {query.hasNextPage && !query.isFetching ? (
        <Button
          variant="soft"
          label="Load earlier messages"
          onPress={() => query.fetchNextPage()}
        />
      ) : (
        <Text variant="caption" className="text-center">
          {query.hasNextPage ? "Loading earlier messages…" : "This is the start of the chat"}
        </Text>
      )}
    </View>
  );
}

/** A conversation's messages, with its loading, error and empty states. */
export function ConversationView({ conversation }: { conversation: Conversation }) {
  const { timezone } = useCurrentTeam();
  const query = useMessages(conversation);
  const messages = query.data;
  useReadTracking(conversation, messages !== undefined);
  const outgoingMessages = useChatStore(
    useShallow(({ outbox }) =>
      outbox.filter((message) => message.conversationId === conversation.id),
    ),
  );
  const rows = useMemo(
    () => buildMessageRows(messages ?? [], outgoingMessages, timezone),
    [messages, outgoingMessages, timezone],
  );

  // The app may have been closed between the server storing a message and confirming it.
  useEffect(() => {
    for (const { id } of outgoingMessages) {
      if (messages?.some((message) => message.id === id)) removeFromOutbox(id);
    }
  }, [messages, outgoingMessages]);

  function loadOlderMessages() {
    // Cancelling a refetch would leave the loaded pages out of date.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const audience = conversation.peer ? getFirstName(conversation.peer.displayName) : "the team";
  return (
    <QueryState query={query}>
      {() =>
        rows.length === 0 ? (
          <ScrollView contentContainerClassName="grow">
            <EmptyState
              icon={MessagesSquare}
              title="No messages yet"
              message={`Say hello to ${audience}. They see your name, never your e-mail or phone number.`}
            />
          </ScrollView>
        ) : (
          <MessageList
            conversation={conversation}
            rows={rows}
            header={<HistoryStatus query={query} />}
            onStartReached={loadOlderMessages}
          />
        )
      }
    </QueryState>
  );
}
