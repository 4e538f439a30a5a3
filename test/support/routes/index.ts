import { accountCases } from "./account";
import { alertCases } from "./alerts";
import { chatCases } from "./chat";
import { importCases } from "./imports";
import { planningCases } from "./planning";
import { shiftCases } from "./shifts";
import { swapCases } from "./swaps";
import { teamCases } from "./teams";

/**
 * At least one case for every API route. A case has:
 * - `route`: the method and the OpenAPI path, and `variant` if the route has several cases.
 * - `allowedCallers`: the callers who get 200, in an order in which they can all call it.
 * - `deniedStatuses`: by caller, any refusal other than 401 for `anonymous` and 403 for the rest.
 * - `prepare(fixture, caller)`: creates what one successful call needs, through the API only, and
 *   returns that call's `{ params, query, headers, body, form }`.
 * - `unverifiedIdFields`: fields that accept any id, because it names a new record or only filters.
 * - `isDestructive`: true if a successful call leaves the fixture unusable for other cases.
 */
export const routeCases = [
  ...accountCases,
  ...teamCases,
  ...shiftCases,
  ...swapCases,
  ...alertCases,
  ...chatCases,
  ...importCases,
  ...planningCases,
].map((routeCase) => ({
  ...routeCase,
  name: routeCase.variant ? `${routeCase.route} (${routeCase.variant})` : routeCase.route,
}));

function buildFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  return formData;
}

/** Converts the result of a case's `prepare` to the parts of an HTTP request. */
export function buildRequest({ route }, { params, query, headers, body, form } = {}) {
  const [method, pathTemplate] = route.split(" ");
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return {
    method,
    path: query ? `${path}?${new URLSearchParams(query)}` : path,
    headers,
    body: form ? buildFormData(form) : body,
  };
}

/** Resolves to the response, whatever its status. */
export function sendRequest(caller, routeCase, input) {
  const { method, path, body, headers } = buildRequest(routeCase, input);
  return caller.request(method, path, body, headers);
}
