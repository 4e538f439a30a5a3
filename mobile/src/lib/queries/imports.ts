import { idSchema } from "@rotapin/core/schemas/common";
import {
  importJobSchema,
  importSummarySchema,
  undoResultSchema,
  type ImportJob,
  type ImportSummary,
  type ReviewEdit,
} from "@rotapin/core/schemas/imports";
import { useIsMutating, useMutation, useQuery } from "@tanstack/react-query";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { hasErrorStatus } from "@/lib/api/errors";
import { appendFormFile } from "@/lib/device/form-file";
import type { LocalFile } from "@/lib/device/local-file";
import { getTeamKey, SHIFTS_KEY } from "./keys";
import { queryClient } from "./query-client";

const POLL_INTERVAL_MS = 2000;
const UPLOAD_TIMEOUT_MS = 180_000;
const PUBLISH_TIMEOUT_MS = 60_000;

const createdImportSchema = z.object({ id: idSchema });

type ImportReference = Pick<ImportJob, "id" | "teamId">;

const getImportKey = ({ id, teamId }: ImportReference) => getTeamKey(teamId, "imports", "job", id);

export function isBeingRead({ status }: ImportSummary): boolean {
  return status === "uploaded" || status === "processing";
}

/** True if another admin discarded the import, or if the user is no longer an admin. */
export function isImportUnavailable(error: unknown): boolean {
  return hasErrorStatus(error, 403, 404);
}

export function useImport(id: string) {
  return useQuery({
    queryKey: getImportKey({ id, teamId: useCurrentTeam().id }),
    queryFn: () => api.get(`/imports/${encodeURIComponent(id)}`, importJobSchema),
    refetchInterval: ({ state: { data, error } }) =>
      data && isBeingRead(data) && !isImportUnavailable(error) ? POLL_INTERVAL_MS : false,
    // A review depends on the whole schedule, so a cached one is never shown again.
    gcTime: 0,
  });
}

export function useRecentImports() {
  const teamId = useCurrentTeam().id;
  return useQuery({
    queryKey: getTeamKey(teamId, "imports", "list"),
    queryFn: () => api.get(`/teams/${teamId}/imports`, z.array(importSummarySchema)),
  });
}

/** `onProgress` receives the fraction sent, from 0 to 1. */
export async function uploadImport(
  teamId: string,
  file: LocalFile,
  onProgress: (fraction: number) => void,
) {
  const form = new FormData();
  form.append("teamId", teamId);
  await appendFormFile(form, "file", file);
  return api.post("/imports", createdImportSchema, form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export function importMessagePhoto(messageId: string) {
  return api.post(`/messages/${encodeURIComponent(messageId)}/import`, createdImportSchema);
}

/** Edits of one import are sent in order, so the last response reflects them all. */
export function useReviewEdit(job: ImportReference) {
  const queryKey = getImportKey(job);
  return useMutation({
    mutationKey: queryKey,
    scope: { id: job.id },
    mutationFn: (edit: ReviewEdit) => api.patch(`/imports/${job.id}`, importJobSchema, edit),
    onSuccess: async (editedJob) => {
      // A response in flight may predate the edit.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, editedJob);
    },
  });
}

export function useIsSavingReview(job: ImportReference): boolean {
  return useIsMutating({ mutationKey: getImportKey(job) }) > 0;
}

export function refreshImportsAndShifts(teamId: string): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: SHIFTS_KEY });
  return queryClient.invalidateQueries({ queryKey: getTeamKey(teamId, "imports") });
}

// These calls also refresh after a failure: a conflict means that the cached import is outdated.

export function publishImport({ id, teamId }: ImportReference, fingerprint: string) {
  const config = { params: { fingerprint }, timeout: PUBLISH_TIMEOUT_MS };
  return api
    .post(`/imports/${id}/publish`, importJobSchema, undefined, config)
    .finally(() => void refreshImportsAndShifts(teamId));
}

export function undoImport({ id, teamId }: ImportReference) {
  return api
    .post(`/imports/${id}/undo`, undoResultSchema, undefined, { timeout: PUBLISH_TIMEOUT_MS })
    .finally(() => refreshImportsAndShifts(teamId));
}

export function discardImport({ id, teamId }: ImportReference) {
  return api
    .delete(`/imports/${id}`, ignoredDataSchema)
    .finally(() => void refreshImportsAndShifts(teamId));
}
