import { createRouter } from "../../lib/http/router";
import { acknowledgementsRouter } from "./acknowledgements";
import { inboxRouter } from "./inbox";
import { preferencesRouter } from "./preferences";

export const alertsRouter = createRouter();

for (const router of [inboxRouter, preferencesRouter, acknowledgementsRouter]) {
  alertsRouter.route("/", router);
}
