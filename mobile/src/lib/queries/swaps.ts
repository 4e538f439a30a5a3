import {
  swapRequestSchema,
  type CreateRequestInput,
  type RequestAction,
  type RequestType,
  type SwapRequest,
} from "@rotapin/core/schemas/swaps";
import { applyExpiry } from "@rotapin/core/swaps/state-machine";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useNow } from "@/hooks/useNow";
import { api } from "@/lib/api/client";
import { showToast } from "@/lib/state/toast-store";
import { getTeamKey, SHIFTS_KEY } from "./keys";
import { queryClient } from "./query-client";

const requestListSchema = z.array(swapRequestSchema);

const CREATION_MESSAGES: Record<RequestType, string> = {
  swap: "Swap request sent",
  cover: "Cover request posted to your team",
  openShift: "Open shift posted to your team",
};

const getRequestsKey = (teamId: string) => getTeamKey(teamId, "swaps");

/** The current team's unfinished requests and the user's recent history, expired as of now. */
export function useRequests() {
  const team = useCurrentTeam();
  const now = useNow();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: getRequestsKey(team.id),
    queryFn: () => api.get(`/teams/${team.id}/swaps`, requestListSchema),
    meta: { isPersisted: true },
  });
  const requests = useMemo(() => data?.map((request) => applyExpiry(request, now)), [data, now]);
  return { data: requests, error, dataUpdatedAt, refetch };
}

/** One request of the current team, including a closed one that `useRequests` does not list. */
export function useRequest(requestId: string) {
  const team = useCurrentTeam();
  const now = useNow();
  const listedRequest = useRequests().data?.find(({ id }) => id === requestId);
  const { data, error } = useQuery({
    queryKey: [...getRequestsKey(team.id), requestId],
    queryFn: () => api.get(`/swaps/${requestId}`, swapRequestSchema),
  });
  return { data: listedRequest ?? (data && applyExpiry(data, now)), error };
}

function applyRequestToCache(request: SwapRequest) {
  queryClient.setQueryData<SwapRequest[]>(
    getRequestsKey(request.teamId),
    (requests) => requests && [...requests.filter(({ id }) => id !== request.id), request],
  );
}

/** `request` is undefined after a refusal, which means that the cached data was out of date. */
function refreshAfterWrite(teamId: string, request: SwapRequest | undefined) {
  if (request) applyRequestToCache(request);
  void queryClient.invalidateQueries({ queryKey: getRequestsKey(teamId) });
  if (!request || request.completedAt) void queryClient.invalidateQueries({ queryKey: SHIFTS_KEY });
}

export function useCreateRequest(onCreated: () => void) {
  const team = useCurrentTeam();
  return useMutation({
    mutationFn: (input: CreateRequestInput) => api.post("/swaps", swapRequestSchema, input),
    onSuccess: ({ type }) => {
      showToast(CREATION_MESSAGES[type]);
      onCreated();
    },
    onSettled: (request) => refreshAfterWrite(team.id, request),
  });
}

export function useRequestAction(onDone: (request: SwapRequest, action: RequestAction) => void) {
  return useMutation({
    mutationFn: ({ request, action }: { request: SwapRequest; action: RequestAction }) =>
      api.post(`/swaps/${request.id}/${action}`, swapRequestSchema, undefined, {
        params: { takerId: request.takerId ?? undefined },
      }),
    onSuccess: (request, { action }) => onDone(request, action),
    onSettled: (result, _error, { request }) => refreshAfterWrite(request.teamId, result),
  });
}
