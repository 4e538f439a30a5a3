// Prisma's connection and transaction codes; SQLSTATE classes 08 and 57P, deadlock and too many
// connections; and Node's socket and DNS errors.
const TRANSIENT_CODE_PATTERN =
  /^(P10(01|02|08|17)|P20(24|28|34|37)|08\w{3}|57P0\d|40P01|53300|ECONN\w+|E\w+UNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// pg raises some errors without a code, and Prisma quotes the driver's error in its own message.
const TRANSIENT_MESSAGE_PATTERN =
  /connection terminated|terminating connection|not queryable|closed the connection|trying to connect|reach database server|database system is|too many clients|deadlock|ECONN|EPIPE|connect ENOENT/i;

/** True if the database was unreachable or resolved a deadlock, so that a retry may succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ("code" in error && TRANSIENT_CODE_PATTERN.test(String(error.code))) ||
    TRANSIENT_MESSAGE_PATTERN.test(error.message)
  );
}
