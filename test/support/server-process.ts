import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import getPort from "get-port";
import { createTestDatabase } from "./database";
import { startSmtpServer } from "./smtp-server";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");
export const BUILD_ENTRY_PATH = path.join(ROOT_DIRECTORY, "backend/dist/index.js");
export const AUTH_SECRET = "test-secret-0123456789-abcdefghijklmnop";
const ENTRY_ARGUMENTS = {
  source: ["--import", "tsx", "backend/src/index.ts"],
  build: ["--enable-source-maps", BUILD_ENTRY_PATH],
};

/** Runs the production entry point in a child process, from `"source"` or from the `"build"`. */
export async function startServerProcess({
  database,
  smtp,
  entry = "source",
  nodeArguments = ENTRY_ARGUMENTS[entry],
  port,
  env = {},
}) {
  port ??= await getPort({ host: "127.0.0.1" });
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit", "ipc"],
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: database.url,
      PORT: String(port),
      PUBLIC_URL: url,
      AUTH_SECRET,
      SMTP_URL: smtp.url,
      MAIL_FROM: "Rotapin <rotapin@example.com>",
      ...env,
    },
  });
  const exited = once(child, "exit");
  const logLines = [];
  await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      logLines.push(line);
      if (line.includes("Server is listening")) resolve();
    });
    exited.then(([code]) => reject(new Error(`Server exited with code ${code} during startup`)));
  });
  return {
    url,
    port,
    pid: child.pid,
    child,
    database,
    outbox: smtp.outbox,
    logLines,
    /** Resolves to the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** Starts a server process together with its own database and SMTP server. */
export async function startDeployment(options?) {
  const database = await createTestDatabase();
  const smtp = await startSmtpServer();
  const server = await startServerProcess({ database, smtp, ...options });
  return {
    ...server,
    async stop() {
      await server.stop();
      await smtp.stop();
      await database.drop();
    },
  };
}
