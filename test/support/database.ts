import { randomBytes } from "node:crypto";
import { getDatabaseUrl, replaceDatabaseName, runQuery } from "../../dev/database";

const SERVER_URL = getDatabaseUrl("postgres");

/** Creates a database, by default as a copy of the migrated template of this test run. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const name = `rotapin_test_${randomBytes(6).toString("hex")}`;
  await runQuery(SERVER_URL, `CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  // A zone with an odd offset exposes code that assumes a database server in UTC.
  await runQuery(SERVER_URL, `ALTER DATABASE ${name} SET timezone = 'Asia/Kathmandu'`);
  return {
    name,
    url: replaceDatabaseName(SERVER_URL, name),
    drop: async () => void (await runQuery(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
