import type { Context } from "hono";
import ipaddr from "ipaddr.js";
import proxyAddr from "proxy-addr";
import type { AppEnv } from "./router";

/** The client's address for rate limits. `X-Forwarded-For` counts only from trusted proxies. */
export function getClientAddress(c: Context<AppEnv>): string {
  const addressText = proxyAddr(c.env.incoming, c.var.serverContext.settings.TRUSTED_PROXIES);
  if (!ipaddr.isValid(addressText)) return "unknown";
  const address = ipaddr.process(addressText);
  // One IPv6 subscriber controls a whole /64 network.
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}
