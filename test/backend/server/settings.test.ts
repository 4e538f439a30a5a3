import { parseEnv } from "@rotapin/backend/env";
import { buildSmtpOptions } from "@rotapin/backend/lib/mail/mailer";
import { expect, test } from "vitest";

const VALID_ENV = {
  DATABASE_URL: "postgresql://rotapin@localhost/rotapin",
  PORT: "3000",
  PUBLIC_URL: "https://rotapin.example",
  AUTH_SECRET: "x".repeat(32),
  SMTP_URL: "smtp://mail.example",
  MAIL_FROM: "Rotapin <rotapin@example.com>",
};

test.each(Object.keys(VALID_ENV))("names %s when it is missing", (name) => {
  expect(() => parseEnv({ ...VALID_ENV, [name]: "" })).toThrow(`${name} is not set`);
});

test.each([
  ["DATABASE_URL", "mysql://localhost/rotapin"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["PUBLIC_URL", "rotapin.example"],
  ["PUBLIC_URL", "https://example.com/rotapin"],
  ["AUTH_SECRET", "short"],
  ["SMTP_URL", "https://mail.example"],
  ["MAIL_FROM", "Rotapin"],
  ["TERMS_URL", "javascript:alert(1)"],
  ["TRUSTED_PROXIES", "everyone"],
])("names %s when it is %j", (name, value) => {
  expect(() => parseEnv({ ...VALID_ENV, [name]: value })).toThrow(new RegExp(`^${name} `));
});

test("requires a token together with the SMS gateway", () => {
  const env = { ...VALID_ENV, SMS_GATEWAY_URL: "https://sms.example" };
  expect(() => parseEnv(env)).toThrow("SMS_GATEWAY_TOKEN is not set");
});

test.each([
  ["smtp://mail.example", true],
  ["smtp://mail.example?requireTLS=false&ignoreTLS=true", true],
  ["smtp://127.0.0.1.example", true],
  ["smtp://127.0.0.1:2525", false],
  ["smtp://[::1]", false],
])("TLS requirement of %s is %s", (smtpUrl, isRequired) => {
  expect(buildSmtpOptions(smtpUrl)).toMatchObject({
    requireTLS: isRequired,
    ignoreTLS: !isRequired,
  });
});
