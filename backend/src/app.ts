import type { ServerContext } from "./context";
import { createRouter } from "./lib/http/router";
import { handleError, handleNotFound } from "./middleware/errors";
import { logRequest } from "./middleware/request-log";
import { setSecurityHeaders } from "./middleware/security-headers";
import { apiRouter } from "./routes";
import { createWebAppRouter } from "./routes/web-app";

export function createApp(context: ServerContext, webDirectory?: string) {
  const app = createRouter();
  app.use((c, next) => {
    c.set("serverContext", context);
    return next();
  });
  app.use(logRequest, setSecurityHeaders);
  app.route("/", apiRouter);
  if (webDirectory) app.route("/", createWebAppRouter(webDirectory));
  app.notFound(handleNotFound);
  app.onError(handleError);
  return app;
}
