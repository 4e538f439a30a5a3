/** The server that serves the page also serves the API. */
export function getApiUrl(): string {
  return window.location.origin;
}
