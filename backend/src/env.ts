import proxyAddr from "proxy-addr";
import * as z from "zod";

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
}

function isProxyList(addresses: string[]): boolean {
  try {
    proxyAddr.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: "must be an http:// or https:// URL",
  abort: true,
});

const envSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgresql:// URL" }),
    PORT: z.coerce.number("must be a port number").int().min(0).max(65535),
    PUBLIC_URL: httpUrlSchema
      .refine((url) => new URL(url).pathname === "/", "must have no path")
      .transform((url) => new URL(url).origin),
    AUTH_SECRET: z.string().min(32, "must have at least 32 characters"),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: "must be an smtp:// or smtps:// URL",
    }),
    MAIL_FROM: z.string().regex(/^.*\S@\S.*$/, "must contain an e-mail address"),
    SMS_GATEWAY_URL: httpUrlSchema.optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    TERMS_URL: httpUrlSchema.optional(),
    PRIVACY_URL: httpUrlSchema.optional(),
    TRUSTED_PROXIES: z
      .string()
      .default("loopback")
      .transform((list) => list.split(",").map((address) => address.trim()))
      .refine(isProxyList, "must be a comma-separated list of IP addresses or CIDR ranges"),
  })
  .refine((env) => !env.SMS_GATEWAY_URL || env.SMS_GATEWAY_TOKEN, { path: ["SMS_GATEWAY_TOKEN"] })
  .refine((env) => !env.SMS_GATEWAY_TOKEN || env.SMS_GATEWAY_URL, { path: ["SMS_GATEWAY_URL"] });

type Env = z.infer<typeof envSchema>;

/** The settings that remain once the mailer and the SMS sender are built. */
export type ServerSettings = Omit<Env, "SMTP_URL" | "MAIL_FROM" | `SMS_${string}`>;

/** Throws an error that names every missing or invalid setting, and never includes a value. */
export function parseEnv(variables: NodeJS.ProcessEnv): Env {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value),
  );
  const result = envSchema.safeParse(nonEmptyVariables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in nonEmptyVariables ? `${name} ${message}` : `${name} is not set`;
  });
  throw new Error(problems.join("; "));
}
