import { migrateDatabase } from "../../backend/src/lib/database/migrate";
import { createLogger } from "../../backend/src/lib/logger";
import { createTestDatabase } from "./database";

/** Migrates one template database for the run, and returns the teardown that drops it. */
export default async function createTemplateDatabase() {
  const template = await createTestDatabase("template0");
  await migrateDatabase(template.url, createLogger());
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
