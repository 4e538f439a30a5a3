import { createRouter } from "../../lib/http/router";
import { importMemoryRouter } from "./memory";
import { importPagesRouter } from "./pages";
import { importReviewRouter } from "./review";
import { importUploadsRouter } from "./uploads";

export const importsRouter = createRouter();

importsRouter.route("/", importUploadsRouter);
importsRouter.route("/", importReviewRouter);
importsRouter.route("/", importMemoryRouter);
importsRouter.route("/", importPagesRouter);
