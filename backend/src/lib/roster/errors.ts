/** A file that the reader rejects. `message` names the cause and is shown to the user. */
export class RosterFileError extends Error {
  constructor(
    readonly code: "UNSUPPORTED_FILE" | "CORRUPT_FILE" | "FILE_TOO_LARGE" | "AMBIGUOUS_FILE",
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "RosterFileError";
  }
}
