import { importMemorySchema, type NameAlias, type Term } from "@rotapin/core/schemas/import-memory";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { refreshImportsAndShifts } from "./imports";
import { getTeamKey } from "./keys";

const getMemoryPath = (teamId: string) => `/teams/${teamId}/import-memory`;

export function useImportMemory() {
  const teamId = useCurrentTeam().id;
  return useQuery({
    queryKey: getTeamKey(teamId, "imports", "memory"),
    queryFn: () => api.get(getMemoryPath(teamId), importMemorySchema),
  });
}

function useMemoryMutation<Input>(
  sendRequest: (memoryPath: string, input: Input) => Promise<unknown>,
) {
  const teamId = useCurrentTeam().id;
  return useMutation({
    mutationFn: (input: Input) => sendRequest(getMemoryPath(teamId), input),
    onSuccess: () => refreshImportsAndShifts(teamId),
  });
}

/** Also gives the member the unassigned shifts that carry the printed name. */
export function useSaveNameAlias() {
  return useMemoryMutation((path, alias: NameAlias) =>
    api.put(`${path}/names`, ignoredDataSchema, alias),
  );
}

export function useSaveTerm() {
  return useMemoryMutation((path, term: Term) => api.put(`${path}/terms`, ignoredDataSchema, term));
}

export function useDeleteMemoryEntry() {
  return useMemoryMutation((path, id: string) => api.delete(`${path}/${id}`, ignoredDataSchema));
}
