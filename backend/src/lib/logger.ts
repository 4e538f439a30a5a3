import { pino, type DestinationStream, type Logger } from "pino";

export type { Logger };

// Database and SMTP errors quote their inputs: addresses, phone numbers, codes and tokens.
const SENSITIVE_WORD_PATTERN = /@|\d{6}|[\w+=-]{24}/;

function redactText(text: string): string {
  return text.replace(/\S+/g, (word) => (SENSITIVE_WORD_PATTERN.test(word) ? "[redacted]" : word));
}

function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: redactText(String(error)) };
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    message: redactText(error.message),
    stack: error.stack?.match(/^ {4}at .*/gm)?.join("\n"),
  };
}

/** Log errors under the `err` key, which is redacted. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
