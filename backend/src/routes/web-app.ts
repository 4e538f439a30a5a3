import { serveStatic } from "@hono/node-server/serve-static";
import { Hono, type Context } from "hono";
import type { AppEnv } from "../lib/http/router";

const PAGE_PATHS = ["/", "/app", "/app/*", "/join/:code"];
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeader(filePath: string, c: Context<AppEnv>) {
  const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
  c.env.outgoing.setHeader(
    "Cache-Control",
    isImmutable ? "max-age=31536000, immutable" : "no-cache",
  );
}

export function createWebAppRouter(webDirectory: string) {
  const options = { root: webDirectory, precompressed: true, onFound: setCacheHeader };
  return new Hono<AppEnv>()
    .on("GET", PAGE_PATHS, serveStatic({ ...options, path: "index.html" }))
    .get("*", serveStatic(options));
}
