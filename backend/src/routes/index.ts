import { createRouter } from "../lib/http/router";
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

// The guard is attached per endpoint, so that web app files and unknown paths need no session.
const sessionEndpoints = new Map(
  SESSION_ROUTERS.flatMap(({ routes }) => routes).map((route) => [
    route.method + route.path,
    route,
  ]),
);
for (const { method, path } of sessionEndpoints.values()) {
  apiRouter.on(method, path, requireSession);
}
for (const router of [...PUBLIC_ROUTERS, ...SESSION_ROUTERS]) apiRouter.route("/", router);
