import { createRouter } from "../../lib/http/router";

export const planningRouter = createRouter();

/** Calendar apps cannot sign in, so the secret is in the feed URL. */
export const calendarFeedRouter = createRouter();
