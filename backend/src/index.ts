import { existsSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "./env";
import { migrateDatabase } from "./lib/database/migrate";
import { createSmtpMailer } from "./lib/mail/mailer";
import { createGatewaySmsSender } from "./lib/sms/sms-sender";
import { startServer } from "./server";
import { createServices } from "./services";

const WEB_DIRECTORY = path.join(import.meta.dirname, "../dist/web");

async function startProductionServer() {
  const env = parseEnv(process.env);
  const services = createServices({
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    smsSender:
      env.SMS_GATEWAY_URL && env.SMS_GATEWAY_TOKEN
        ? createGatewaySmsSender(env.SMS_GATEWAY_URL, env.SMS_GATEWAY_TOKEN)
        : null,
  });
  await migrateDatabase(env.DATABASE_URL, services.logger);
  const webDirectory = existsSync(WEB_DIRECTORY) ? WEB_DIRECTORY : undefined;
  if (!webDirectory) services.logger.warn({ directory: WEB_DIRECTORY }, "Web app is not built");
  const server = await startServer(env, services, { webDirectory });
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => void server.stop().then(() => process.exit(0)));
  }
  services.logger.info({ port: server.port }, "Server is listening");
}

try {
  await startProductionServer();
} catch (error) {
  console.error(`Rotapin cannot start: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
