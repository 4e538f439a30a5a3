import { createRouter } from "../../lib/http/router";

export const importsRouter = createRouter();
