import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import { apiRouter } from "@rotapin/backend/routes/index";
import { createProxyServer } from "http-proxy-3";

interface GatewayPorts {
  port: number;
  apiPort: number;
  metroPort: number;
}

const getFirstSegment = (url = "") => url.split(/[/?]/)[1];

/** Serves the API and Metro's web bundle from one origin, as production does. */
export async function startGateway({ port, apiPort, metroPort }: GatewayPorts): Promise<void> {
  const apiSegments = new Set([
    "chat",
    ...apiRouter.routes.map(({ path }) => getFirstSegment(path)),
  ]);
  const selectTarget = ({ url }: IncomingMessage) => ({
    target: apiSegments.has(getFirstSegment(url))
      ? `http://127.0.0.1:${apiPort}`
      : `http://localhost:${metroPort}`,
  });

  const proxy = createProxyServer({ xfwd: true });
  proxy.on("error", (_error, _request, connection) => connection.destroy());
  const gateway = createServer((request, response) => {
    proxy.web(request, response, selectTarget(request));
  });
  gateway.on("upgrade", (request, socket, head) => {
    proxy.ws(request, socket, head, selectTarget(request));
  });
  await once(gateway.listen(port), "listening");
}
