import { createRouter } from "../../lib/http/router";

export const alertsRouter = createRouter();
