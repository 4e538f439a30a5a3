import { calendarFeedSchema } from "@rotapin/core/schemas/planning";
import * as z from "zod";
import { createRouter, describeResponses } from "../../lib/http/router";
import {
  createCalendarFeed,
  getCalendarFeed,
  renderCalendarFeed,
  revokeCalendarFeed,
} from "../../lib/planning/calendar-feed";

export const calendarLinkRouter = createRouter();

const linkRoute = { path: "/me/calendar-feed", responses: describeResponses(calendarFeedSchema) };

calendarLinkRouter.openapi(
  { ...linkRoute, method: "get", summary: "Get my calendar feed's URL" },
  async (c) => c.json({ data: await getCalendarFeed(c.var.userContext) }, 200),
);

calendarLinkRouter.openapi(
  { ...linkRoute, method: "put", summary: "Create my calendar feed, unless it exists" },
  async (c) => c.json({ data: await createCalendarFeed(c.var.userContext) }, 200),
);

calendarLinkRouter.openapi(
  { ...linkRoute, method: "delete", summary: "Revoke my calendar feed's URL" },
  async (c) => c.json({ data: await revokeCalendarFeed(c.var.userContext) }, 200),
);

/** Calendar apps cannot sign in, so the secret is in the feed URL. */
export const calendarFeedRouter = createRouter();

calendarFeedRouter.openapi(
  {
    method: "get",
    path: "/calendar/{token}/shifts.ics",
    summary: "Get a user's shifts as an iCalendar feed",
    security: [],
    request: { params: z.object({ token: z.string().regex(/^[\w-]{1,64}$/) }) },
    responses: {
      200: { description: "Success", content: { "text/calendar": { schema: z.string() } } },
      404: { description: "The URL is unknown or revoked" },
    },
  },
  async (c) => {
    const calendar = await renderCalendarFeed(c.var.serverContext, c.req.valid("param").token);
    return c.body(calendar, 200, { "Content-Type": "text/calendar; charset=utf-8" });
  },
);
