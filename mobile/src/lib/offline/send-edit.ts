import { shiftSchema, type Shift } from "@rotapin/core/schemas/shifts";
import { api } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { SendResult } from "./edit-queue";
import { getChangedValues, type QueuedEdit } from "./queued-edit";

/** Statuses that repeating the same request cannot change. */
const REFUSAL_STATUSES = [400, 403, 404, 409, 410, 413, 422];

function requestEdit(edit: QueuedEdit): Promise<Shift> {
  const { id, teamId, version } = edit.shift;
  const config = { headers: { "Idempotency-Key": edit.id } };
  switch (edit.kind) {
    case "create":
      return api.post(
        "/shifts",
        shiftSchema,
        { id, teamId, entryTimeZone: edit.entryTimeZone, ...getChangedValues(edit) },
        config,
      );
    case "update":
      return api.patch(
        `/shifts/${id}`,
        shiftSchema,
        { version, ...getChangedValues(edit) },
        config,
      );
    case "delete":
      return api.delete(`/shifts/${id}`, shiftSchema, { ...config, params: { version } });
  }
}

/** Resolves with the server's answer, or rejects when the edit should be sent again. */
export async function sendEdit(edit: QueuedEdit): Promise<SendResult> {
  try {
    return { shift: await requestEdit(edit) };
  } catch (error) {
    if (error instanceof ApiError && error.status && REFUSAL_STATUSES.includes(error.status)) {
      return { refusal: { status: error.status, code: error.code, message: error.message } };
    }
    throw error;
  }
}
