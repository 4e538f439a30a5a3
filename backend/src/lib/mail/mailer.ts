import { createTransport } from "nodemailer";
import { isLoopbackUrl } from "../../env";

const SMTP_TIMEOUT_MS = 10_000;

/** Mail is plain text, so user-supplied text is never interpreted as markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

/** Built field by field, so that a query parameter in `smtpUrl` cannot disable TLS. */
export function buildSmtpOptions(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const isLoopback = isLoopbackUrl(smtpUrl);
  return {
    host: url.hostname.replace(/^\[|\]$/g, ""),
    port: Number(url.port) || undefined,
    secure: url.protocol === "smtps:",
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(buildSmtpOptions(smtpUrl));
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
