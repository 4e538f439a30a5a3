import type { MiddlewareHandler } from "hono";
import type { AppEnv } from "../lib/http/router";

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // react-native-web inserts its style rules at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

const SECURITY_HEADERS = new Map([
  ["Content-Security-Policy", CONTENT_SECURITY_POLICY],
  ["Strict-Transport-Security", "max-age=31536000"],
  ["X-Content-Type-Options", "nosniff"],
  ["X-Frame-Options", "DENY"],
  ["Referrer-Policy", "no-referrer"],
  ["Cross-Origin-Resource-Policy", "same-origin"],
  ["Cache-Control", "no-store"],
]);

/** Sets defaults on the Node response; a header that a route sets takes precedence. */
export const setSecurityHeaders: MiddlewareHandler<AppEnv> = (c, next) => {
  c.env.outgoing.setHeaders(SECURITY_HEADERS);
  return next();
};
