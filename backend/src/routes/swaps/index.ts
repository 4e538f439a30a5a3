import { createRouter } from "../../lib/http/router";

export const swapsRouter = createRouter();
