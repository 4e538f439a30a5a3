import { Client } from "pg";
import { vi } from "vitest";

/** Counts the statements of the transaction that saves shifts, among `{ sql, client }` records. */
export function countShiftTransactionQueries(queries) {
  const insert = queries.find(({ sql }) => sql.includes('INSERT INTO "Shift"'));
  // Background jobs run at the same time, on other connections.
  const statements = queries.filter(({ client }) => client === insert.client).map(({ sql }) => sql);
  const insertIndex = statements.indexOf(insert.sql);
  return statements.indexOf("COMMIT", insertIndex) - statements.lastIndexOf("BEGIN", insertIndex);
}

/** Counts the statements in the transaction in which `operation` saves shifts. */
export async function countShiftWriteQueries(operation) {
  const querySpy = vi.spyOn(Client.prototype, "query");
  try {
    await operation();
    return countShiftTransactionQueries(
      querySpy.mock.calls.map(([query], index) => ({
        sql: query.text ?? query,
        client: querySpy.mock.contexts[index],
      })),
    );
  } finally {
    querySpy.mockRestore();
  }
}
