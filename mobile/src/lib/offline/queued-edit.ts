import { idSchema } from "@rotapin/core/schemas/common";
import { shiftSchema, type Shift } from "@rotapin/core/schemas/shifts";
import * as z from "zod";

export const EDITABLE_FIELDS = ["assigneeId", "start", "end", "roleLabel", "notes"] as const;
type EditableField = (typeof EDITABLE_FIELDS)[number];

export const queuedEditSchema = z.object({
  /** Sent as the Idempotency-Key, so that the server applies a repeated request once. */
  id: idSchema,
  kind: z.enum(["create", "update", "delete"]),
  /** The shift as it is after this edit. Its `version` is the one that the edit is based on. */
  shift: shiftSchema,
  changedFields: z.array(z.enum(EDITABLE_FIELDS)),
  /** For a new shift, the team's zone when it was entered. An update is guarded by its version. */
  entryTimeZone: z.string().optional(),
  /** The server's reason for refusing the edit; null while the edit is pending. */
  refusal: z.object({ status: z.int(), code: z.string(), message: z.string() }).nullable(),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;
export type Refusal = NonNullable<QueuedEdit["refusal"]>;

export type EditableValues = Pick<Shift, EditableField>;

/** `start` and `end` count as one value, so that reapplying an edit never mixes two intervals. */
export function listChangedFields(before: EditableValues, after: EditableValues): EditableField[] {
  const isIntervalChanged = before.start !== after.start || before.end !== after.end;
  return EDITABLE_FIELDS.filter((field) =>
    field === "start" || field === "end" ? isIntervalChanged : before[field] !== after[field],
  );
}

export function getChangedValues({ shift, changedFields }: QueuedEdit): Partial<EditableValues> {
  return Object.fromEntries(changedFields.map((field) => [field, shift[field]]));
}

/** `shift` with the fields that `edit` changed. */
export function applyEdit(shift: Shift, edit: QueuedEdit): Shift {
  const { assigneeName, printedName } = edit.changedFields.includes("assigneeId")
    ? edit.shift
    : shift;
  return { ...shift, ...getChangedValues(edit), assigneeName, printedName };
}

/** Each shift that `edits` concern, as it is after the last of them. */
export function listEditedShifts(edits: QueuedEdit[]): Shift[] {
  return [...new Map(edits.map(({ shift }) => [shift.id, shift])).values()];
}

export const isConflict = (refusal: Refusal) => refusal.code === "VERSION_CONFLICT";

/** Marks `sent` as refused. Refused updates of one shift are merged, to be redone in one step. */
export function refuseEdit(edits: QueuedEdit[], sent: QueuedEdit, refusal: Refusal): QueuedEdit[] {
  const earlier = edits.find(
    (edit) =>
      edit.refusal !== null &&
      edit.id !== sent.id &&
      edit.shift.id === sent.shift.id &&
      edit.shift.version === sent.shift.version &&
      (edit.kind === "create" || (edit.kind === "update" && isConflict(refusal))),
  );
  if (!earlier || sent.kind !== "update") {
    return edits.map((edit) => (edit.id === sent.id ? { ...edit, refusal } : edit));
  }
  const merged: QueuedEdit = {
    ...earlier,
    id: sent.id,
    shift: applyEdit(earlier.shift, sent),
    changedFields: [...new Set([...earlier.changedFields, ...sent.changedFields])],
  };
  return edits
    .filter((edit) => edit.id !== earlier.id)
    .map((edit) => (edit.id === sent.id ? merged : edit));
}
