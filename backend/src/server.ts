import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app";
import { createServerContext } from "./context";
import type { ServerSettings } from "./env";
import { startJobRunner } from "./lib/jobs/runner";
import { startRealtime } from "./lib/realtime";
import type { Services } from "./services";

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s idle timeout of common proxies, so a proxy never reuses a closing socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface ListenOptions {
  /** The built web app. Without it, only the API is served. */
  webDirectory?: string;
  /** Defaults to every interface. */
  host?: string;
}

/** Stops accepting connections and waits for in-flight requests, up to `DRAIN_TIMEOUT_MS`. */
async function drainHttpServer(httpServer: Server) {
  // close() only ends connections that are idle when it is called.
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), "close");
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Starts the API, the WebSocket and the job runner on a migrated database. */
export async function startServer(
  settings: ServerSettings,
  services: Services,
  { webDirectory, host }: ListenOptions,
) {
  const context = createServerContext(settings, services);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(createApp(context, webDirectory).fetch),
  );
  const realtime = await startRealtime(context, httpServer);
  const jobRunner = await startJobRunner(context);
  await once(httpServer.listen(settings.PORT, host), "listening");

  async function shutDown() {
    await Promise.all([drainHttpServer(httpServer), realtime.stop(), jobRunner.stop()]);
    await context.db.$disconnect();
    await context.pool.end();
  }

  let shutdown: Promise<void> | undefined;
  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    stop: () => (shutdown ??= shutDown()),
  };
}
