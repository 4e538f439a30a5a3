import {
  conversationSchema,
  MESSAGE_PAGE_SIZE,
  messageSchema,
  type Conversation,
} from "@rotapin/core/schemas/chat";
import { queryOptions, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api, ignoredDataSchema } from "@/lib/api/client";
import {
  findCachedConversation,
  getConversationsKey,
  getMessagesKey,
  type MessagePages,
} from "./chat-cache";
import { getTeamKey } from "./keys";
import { queryClient } from "./query-client";
import { patchQuery } from "./query-updates";

const messageListSchema = z.array(messageSchema);

export function getConversationsOptions(teamId: string) {
  return queryOptions({
    queryKey: getConversationsKey(teamId),
    queryFn: () => api.get(`/teams/${teamId}/conversations`, z.array(conversationSchema)),
    meta: { isPersisted: true },
  });
}

/** The current team's channel, then the user's direct conversations, most recent first. */
export function useConversations() {
  return useQuery(getConversationsOptions(useCurrentTeam().id));
}

/** The user's direct conversation with `peerId`, which is created if it does not exist. */
export function useDirectConversation(peerId: string) {
  const teamId = useCurrentTeam().id;
  const conversations = useConversations();
  const listed = conversations.data?.find(({ peer }) => peer?.userId === peerId);
  const { data, error, refetch } = useQuery({
    queryKey: getTeamKey(teamId, "directConversation", peerId),
    queryFn: () =>
      api.post(`/teams/${teamId}/conversations`, conversationSchema, { userId: peerId }),
    enabled: !conversations.isPending && !listed,
  });
  return { data: listed ?? data, error, refetch };
}

const selectOldestFirst = ({ pages }: MessagePages) => [...pages].reverse().flat();

const keepNewestPage = ({ pages, pageParams }: MessagePages): MessagePages => ({
  pages: pages.slice(0, 1).map((page) => page.slice(-MESSAGE_PAGE_SIZE)),
  pageParams: pageParams.slice(0, 1),
});

/** A conversation's loaded messages, oldest first. The "next" page holds older ones. */
export function useMessages({ id, teamId }: Conversation) {
  useEffect(
    () => () => patchQuery(queryClient, getMessagesKey(teamId, id), keepNewestPage),
    [teamId, id],
  );
  return useInfiniteQuery({
    queryKey: getMessagesKey(teamId, id),
    queryFn: ({ pageParam: before }) =>
      api.get(`/conversations/${id}/messages`, messageListSchema, { params: { before } }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => (page.length < MESSAGE_PAGE_SIZE ? null : page[0]?.sequence),
    select: selectOldestFirst,
    // Socket events keep the pages current, and invalidate them when they cannot.
    staleTime: Infinity,
    refetchOnReconnect: true,
    meta: { isPersisted: true },
  });
}

/** Marks the conversation's cached messages as read. The server's event updates the count. */
export function markConversationRead(teamId: string, conversationId: string): void {
  const conversation = findCachedConversation(queryClient, teamId, conversationId);
  if (!conversation?.lastMessage || conversation.unreadCount === 0) return;
  const { sequence } = conversation.lastMessage;
  // After a failure the messages stay unread, and the next call tries again.
  api
    .post(`/conversations/${conversationId}/read`, ignoredDataSchema, { sequence })
    .catch(() => undefined);
}
