import { createRouter } from "../lib/http/router";
import { limitJsonBody, limitJsonOrUploadBody } from "../middleware/body-limit";
import { requireSession } from "../middleware/session-guard";
import { accountRouter } from "./account";
import { alertsRouter } from "./alerts";
import { chatRouter } from "./chat";
import { importsRouter } from "./imports";
import { membersRouter } from "./members";
import { calendarFeedRouter, planningRouter } from "./planning";
import { shiftsRouter } from "./shifts";
import { signInRouter } from "./sign-in";
import { statusRouter } from "./status";
import { swapsRouter } from "./swaps";
import { teamsRouter } from "./teams";

const PUBLIC_ROUTERS = [statusRouter, signInRouter, calendarFeedRouter];
const SESSION_ROUTERS = [
  accountRouter,
  teamsRouter,
  membersRouter,
  shiftsRouter,
  swapsRouter,
  alertsRouter,
  chatRouter,
  importsRouter,
  planningRouter,
];

export const apiRouter = createRouter();

/** A router lists an endpoint once for each of its handlers. */
function listEndpoints(routers: (typeof apiRouter)[]) {
  const routes = routers.flatMap((router) => router.routes);
  return [...new Map(routes.map((route) => [route.method + route.path, route])).values()];
}

// The guard is attached per endpoint, so that web app files and unknown paths need no session. It
// precedes the body limit, which buffers a body that has no Content-Length.
for (const { method, path } of listEndpoints(SESSION_ROUTERS)) {
  apiRouter.on(method, path, requireSession);
  if (method !== "GET") apiRouter.on(method, path, limitJsonOrUploadBody);
}
for (const { method, path } of listEndpoints(PUBLIC_ROUTERS)) {
  if (method !== "GET") apiRouter.on(method, path, limitJsonBody);
}
for (const router of [...PUBLIC_ROUTERS, ...SESSION_ROUTERS]) apiRouter.route("/", router);
