import { createRouter } from "../../lib/http/router";

export const chatRouter = createRouter();
