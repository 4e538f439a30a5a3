import { Client } from "pg";
import { vi } from "vitest";

/** Counts the statements in the transaction in which `operation` saves shifts. */
export async function countShiftWriteQueries(operation) {
  const querySpy = vi.spyOn(Client.prototype, "query");
  try {
    await operation();
    const queries = querySpy.mock.calls.map(([query], index) => ({
      sql: query.text ?? query,
      client: querySpy.mock.contexts[index],
    }));
    const insert = queries.find(({ sql }) => sql.includes('INSERT INTO "Shift"'));
    // Background jobs run at the same time, on other connections.
    const statements = queries
      .filter(({ client }) => client === insert.client)
      .map(({ sql }) => sql);
    const insertIndex = statements.indexOf(insert.sql);
    return statements.indexOf("COMMIT", insertIndex) - statements.lastIndexOf("BEGIN", insertIndex);
  } finally {
    querySpy.mockRestore();
  }
}
