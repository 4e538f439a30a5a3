export const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Please try again.";

/** Every failed API call rejects with this error. `message` is fit to show to the user. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  /** The HTTP status, or null when the server was not reached. */
  readonly status: number | null;
  readonly code: string;
  readonly details: unknown;

  constructor(status: number | null, error: { code: string; message: string; details?: unknown }) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.details = error.details;
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
