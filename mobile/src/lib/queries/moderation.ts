import { personSchema, reportedMessageSchema } from "@rotapin/core/schemas/chat";
import { useMutation, useQuery } from "@tanstack/react-query";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { getTeamKey } from "./keys";
import { queryClient } from "./query-client";

const BLOCKS_KEY = ["blocks"];
const REPORTS_RESOURCE = "messageReports";

const personListSchema = z.array(personSchema);

const invalidateReports = () => queryClient.invalidateQueries({ queryKey: [REPORTS_RESOURCE] });

export function useReportedMessages() {
  const teamId = useCurrentTeam().id;
  return useQuery({
    queryKey: getTeamKey(teamId, REPORTS_RESOURCE),
    queryFn: () => api.get(`/teams/${teamId}/message-reports`, z.array(reportedMessageSchema)),
  });
}

export async function reportMessage(messageId: string, reason: string | null): Promise<void> {
  await api.post(`/messages/${messageId}/reports`, ignoredDataSchema, { reason });
}

export function useDeleteMessage() {
  return useMutation({
    mutationFn: (messageId: string) => api.delete(`/messages/${messageId}`, ignoredDataSchema),
    onSuccess: invalidateReports,
  });
}

export function useDismissReports() {
  return useMutation({
    mutationFn: (messageId: string) =>
      api.delete(`/messages/${messageId}/reports`, ignoredDataSchema),
    onSuccess: invalidateReports,
  });
}

export function useBlockedPeople() {
  return useQuery({ queryKey: BLOCKS_KEY, queryFn: () => api.get("/me/blocks", personListSchema) });
}

export function useSetBlocked(userId: string) {
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      (isBlocked ? api.put : api.delete)(`/me/blocks/${userId}`, personListSchema),
    onSuccess: (people) => queryClient.setQueryData(BLOCKS_KEY, people),
  });
}
