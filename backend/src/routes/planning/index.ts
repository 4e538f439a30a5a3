import { createRouter } from "../../lib/http/router";
import { calendarLinkRouter } from "./calendar-feed";
import { scheduleRouter } from "./schedule";
import { timeOffRouter } from "./time-off";

export { calendarFeedRouter } from "./calendar-feed";

export const planningRouter = createRouter();

for (const router of [scheduleRouter, timeOffRouter, calendarLinkRouter]) {
  planningRouter.route("/", router);
}
