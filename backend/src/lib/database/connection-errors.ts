// Prisma's connection and transaction codes, SQLSTATE classes 08 and 57P, and Node's socket errors.
const CONNECTION_CODE_PATTERN =
  /^(P10(01|02|08|17)|P20(24|28|37)|08\w{3}|57P0\d|53300|ECONN\w+|EPIPE|ETIMEDOUT|ENOENT)$/;
// pg raises some errors without a code, and Prisma quotes the driver's error in its own message.
const CONNECTION_MESSAGE_PATTERN =
  /connection terminated|terminating connection|not queryable|closed the connection|trying to connect|reach database server|ECONN|EPIPE/i;

/** True if `error` means that the database was unreachable, so that a retry may succeed. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ("code" in error && CONNECTION_CODE_PATTERN.test(String(error.code))) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
