import type { Shift } from "@rotapin/core/schemas/shifts";
import { onlineManager } from "@tanstack/react-query";
import { createUuid } from "@/lib/device/uuid";
import {
  EDITABLE_FIELDS,
  listChangedFields,
  type EditableValues,
  type QueuedEdit,
} from "@/lib/offline/queued-edit";
import { editQueue } from "@/lib/offline/shift-edits";

/** How long a screen waits for the server before it leaves the edit to the queue. */
const RESPONSE_TIMEOUT_MS = 5_000;

type NamedValues = EditableValues & Pick<Shift, "assigneeName">;
export type NewEdit = Omit<QueuedEdit, "id" | "refusal">;

export function buildCreateEdit(
  ids: Pick<Shift, "id" | "teamId">,
  values: NamedValues,
  entryTimeZone: string,
): NewEdit {
  const shift: Shift = {
    ...ids,
    ...values,
    printedName: null,
    source: "manual",
    importJobId: null,
    version: 1,
    changedAt: null,
    deletedAt: null,
    updatedAt: new Date().toISOString(),
  };
  return { kind: "create", shift, changedFields: [...EDITABLE_FIELDS], entryTimeZone };
}

export function buildUpdateEdit(base: Shift, values: NamedValues): NewEdit {
  const shift = { ...base, ...values, printedName: values.assigneeId ? null : base.printedName };
  return { kind: "update", shift, changedFields: listChangedFields(base, values) };
}

export function buildDeleteEdit(base: Shift): NewEdit {
  const shift = { ...base, deletedAt: new Date().toISOString() };
  return { kind: "delete", shift, changedFields: [] };
}

function flushWithTimeout(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, RESPONSE_TIMEOUT_MS);
    void editQueue.flush().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Stores `edit` and, when online, waits for the server's answer. Resolves with undefined if the
 * server accepted it, and otherwise with its queue entry, which is pending or refused.
 */
export async function submitEdit(edit: NewEdit): Promise<QueuedEdit | undefined> {
  if (edit.kind === "update" && edit.changedFields.length === 0) return undefined;
  const id = createUuid();
  await editQueue.enqueue({ ...edit, id, refusal: null });
  if (onlineManager.isOnline()) await flushWithTimeout();
  return editQueue.store.getState().edits.find((entry) => entry.id === id);
}
