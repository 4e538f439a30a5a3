import type { Shift } from "@rotapin/core/schemas/shifts";
import { Prisma } from "../../generated/prisma/client";

/** A placeholder of PostgreSQL's `format`, and the SQL expression that fills it. */
interface JsonField {
  placeholder: string;
  expression: string;
}

/** A non-null UUID or enum, which needs no escaping. */
function encodeIdentifier(column: string): JsonField {
  return { placeholder: '"%s"', expression: column };
}

function encodeNullable(jsonExpression: string): JsonField {
  return { placeholder: "%s", expression: `coalesce(${jsonExpression}, 'null')` };
}

function encodeInstant(column: string): JsonField {
  return encodeNullable(String.raw`to_char(${column}, '\"YYYY-MM-DD"T"HH24:MI:SS.MS"Z"\"')`);
}

const FIELDS: Record<keyof Shift, JsonField> = {
  id: encodeIdentifier("shift.id"),
  teamId: encodeIdentifier('shift."teamId"'),
  source: encodeIdentifier("shift.source"),
  version: { placeholder: "%s", expression: "shift.version" },
  assigneeId: encodeNullable('to_json(shift."assigneeId")'),
  assigneeName: encodeNullable("to_json(assignee.name)"),
  roleLabel: encodeNullable('to_json(shift."roleLabel")'),
  notes: encodeNullable("to_json(shift.notes)"),
  printedName: encodeNullable('to_json(shift."printedName")'),
  importJobId: encodeNullable('to_json(shift."importJobId")'),
  start: encodeInstant("shift.start"),
  end: encodeInstant('shift."end"'),
  changedAt: encodeInstant('shift."changedAt"'),
  deletedAt: encodeInstant('shift."deletedAt"'),
  updatedAt: encodeInstant('shift."updatedAt"'),
};

const TEMPLATE = Object.entries(FIELDS).map(([name, field]) => `"${name}":${field.placeholder}`);
const EXPRESSIONS = Object.values(FIELDS).map(({ expression }) => expression);

/**
 * The only shift serializer: a `Shift` as JSON text, from rows aliased `shift` and `assignee`.
 * `json_agg` is slower, because it looks up each column's type and escapes its name for every row.
 */
export const SHIFT_JSON = Prisma.raw(`format('{${TEMPLATE.join()}}', ${EXPRESSIONS.join()})`);
