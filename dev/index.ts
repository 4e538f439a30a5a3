import path from "node:path";
import { createServerContext } from "@rotapin/backend/context";
import { migrateDatabase } from "@rotapin/backend/lib/database/migrate";
import { startServer } from "@rotapin/backend/server";
import { createServices } from "@rotapin/backend/services";
import getPort from "get-port";
import { createDatabaseIfMissing, getDatabaseUrl } from "./database";
import { DEMO_PEOPLE } from "./demo/people";
import { seedDemoTeam } from "./demo/seed";
import { startGateway } from "./gateway";
import { startInbox } from "./inbox";
import { getLanAddress } from "./lan-address";
import { startMetro } from "./metro";

const AUTH_SECRET = "development-only-secret-do-not-deploy";
const SAMPLE_PHOTO_PATH = path.join(import.meta.dirname, "samples/week-schedule.jpg");

const databaseUrl = getDatabaseUrl("rotapin_dev");
try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `Can't use PostgreSQL (${message || code}): start it, or set DATABASE_URL to its address, ` +
      "such as postgresql://user:password@localhost:5432/rotapin_dev.",
  );
  process.exit(1);
}

const port = Number(process.env.PORT) || (await getPort({ port: 3000 }));
const metroPort = await getPort({ port: 8081 });
const lanAddress = getLanAddress();
const lanUrl = `http://${lanAddress}:${port}`;

const inbox = await startInbox(await getPort({ port: 3001 }));
const services = createServices({ mailer: inbox, smsSender: inbox });
services.logger.level = "warn";
await migrateDatabase(databaseUrl, services.logger);
const settings = {
  DATABASE_URL: databaseUrl,
  PORT: 0,
  PUBLIC_URL: lanUrl,
  AUTH_SECRET,
  TRUSTED_PROXIES: ["loopback"],
};

// Seeding precedes the server, whose jobs would act on the backdated records at once.
const seedContext = createServerContext(settings, services);
if ((await seedContext.db.user.count()) === 0) await seedDemoTeam(seedContext);
await seedContext.pool.end();

const server = await startServer(settings, services, { host: "127.0.0.1" });
const metro = startMetro({ port: metroPort, lanAddress, apiUrl: lanUrl });

async function shutDown(exitCode: number) {
  await Promise.all([metro.stop(), server.stop()]);
  process.exit(exitCode);
}
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => void shutDown(0));
void metro.exited.then(shutDown);

await metro.waitUntilReady();
await startGateway({ port, apiPort: server.port, metroPort });

console.log(`
Rotapin is running. Press Ctrl-C to stop.

  Browser          http://localhost:${port}
  Phone's browser  ${lanUrl}
  Expo Go          exp://${lanAddress}:${metroPort}
  Sign-in codes    in this terminal, and at ${inbox.url}

  Demo admin       ${DEMO_PEOPLE.maya.contact}
  Demo members     ${DEMO_PEOPLE.priya.contact}, ${DEMO_PEOPLE.jonas.contact}
  Photo to import  ${path.relative(process.cwd(), SAMPLE_PHOTO_PATH)}
`);
