import { MAX_UNREAD_COUNT, type Conversation, type Message } from "@rotapin/core/schemas/chat";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { getTeamKey } from "./keys";
import { patchQuery, refreshQueries } from "./query-updates";

export const MESSAGES_RESOURCE = "messages";
const CONVERSATIONS_RESOURCE = "conversations";

export const getConversationsKey = (teamId: string) => getTeamKey(teamId, CONVERSATIONS_RESOURCE);

export const getMessagesKey = (teamId: string, conversationId: string) =>
  getTeamKey(teamId, MESSAGES_RESOURCE, conversationId);

/** The newest page comes first. Within a page, the oldest message does. */
export type MessagePages = InfiniteData<Message[]>;

export function findCachedConversation(
  queryClient: QueryClient,
  teamId: string,
  conversationId: string,
): Conversation | undefined {
  const conversations = queryClient.getQueryData<Conversation[]>(getConversationsKey(teamId));
  return conversations?.find(({ id }) => id === conversationId);
}

function refreshConversations(queryClient: QueryClient) {
  refreshQueries(queryClient, (resource) => resource === CONVERSATIONS_RESOURCE);
}

const getLastSequence = ({ lastMessage }: Conversation) => lastMessage?.sequence ?? 0;

function compareConversations(first: Conversation, second: Conversation): number {
  if (first.kind !== second.kind) return first.kind === "team" ? -1 : 1;
  return getLastSequence(second) - getLastSequence(first);
}

function patchConversation(
  queryClient: QueryClient,
  teamId: string,
  conversationId: string,
  update: (conversation: Conversation) => Conversation,
) {
  patchQuery<Conversation[]>(queryClient, getConversationsKey(teamId), (conversations) =>
    conversations
      .map((cached) => (cached.id === conversationId ? update(cached) : cached))
      .sort(compareConversations),
  );
}

export function applyNewMessage(
  queryClient: QueryClient,
  teamId: string,
  message: Message,
  viewerId: string,
): void {
  const { conversationId, sequence } = message;
  patchQuery<MessagePages>(queryClient, getMessagesKey(teamId, conversationId), (data) => {
    const [newestPage = [], ...olderPages] = data.pages;
    if (sequence <= (newestPage.at(-1)?.sequence ?? 0)) return data;
    return { ...data, pages: [[...newestPage, message], ...olderPages] };
  });
  patchConversation(queryClient, teamId, conversationId, (conversation) => {
    if (sequence <= getLastSequence(conversation)) return conversation;
    const isUnread = message.authorId !== viewerId && !message.isDeleted;
    const unreadCount = Math.min(conversation.unreadCount + Number(isUnread), MAX_UNREAD_COUNT);
    return { ...conversation, lastMessage: message, unreadCount };
  });
}

export function applyDeletedMessage(queryClient: QueryClient, teamId: string, message: Message) {
  const replaceMessage = (cached: Message) => (cached.id === message.id ? message : cached);
  patchQuery<MessagePages>(queryClient, getMessagesKey(teamId, message.conversationId), (data) => ({
    ...data,
    pages: data.pages.map((page) => page.map(replaceMessage)),
  }));
  refreshConversations(queryClient);
}

export function applyReadPosition(
  queryClient: QueryClient,
  position: { teamId: string; conversationId: string; lastReadSequence: number },
): void {
  const { teamId, conversationId, lastReadSequence } = position;
  const isFullyRead = (cached: Conversation) => lastReadSequence >= getLastSequence(cached);
  const conversation = findCachedConversation(queryClient, teamId, conversationId);
  // Only the server can count the messages that remain unread.
  if (!conversation || !isFullyRead(conversation)) return refreshConversations(queryClient);
  patchConversation(queryClient, teamId, conversationId, (cached) =>
    isFullyRead(cached) && lastReadSequence > cached.lastReadSequence
      ? { ...cached, lastReadSequence, unreadCount: 0 }
      : cached,
  );
}
