import { isOverlapping } from "@rotapin/core/time/intervals";
import { AxiosError } from "axios";
import { buildShift, MEMBERS, TEAM, USER } from "./records";

const buildSuccessResponse = (data) => ({ status: 200, data: { data } });
const buildErrorResponse = (status, code, message) => ({
  status,
  data: { error: { code, message } },
});

/**
 * An in-memory stand-in for the server, as an axios adapter. Like the server, it refuses a stale
 * version with 409 and answers a repeated Idempotency-Key with the first response.
 */
export function createMemoryApi(initialShifts = []) {
  const shifts = new Map(initialShifts.map((shift) => [shift.id, shift]));
  const idempotencyRecords = new Map();

  const listShifts = ({ params }) =>
    [...shifts.values()].filter(
      (shift) => !shift.deletedAt && isOverlapping(shift, { start: params.from, end: params.to }),
    );

  const api = {
    shifts,
    /** The Idempotency-Key of each write that was applied, in order. */
    appliedKeys: [],
    /** "dropRequest" fails before the server sees a request, "loseResponse" after it has acted. */
    fault: null,
    isTokenRevoked: false,
    /** Handlers by "METHOD /path" that return the response data. Tests may add their own. */
    routes: {
      "GET /health": () => null,
      "GET /me": () => USER,
      "GET /me/shifts": (request) =>
        listShifts(request).filter((shift) => shift.assigneeId === USER.id),
      "GET /teams": () => [TEAM],
      [`GET /teams/${TEAM.id}/members`]: () => MEMBERS,
      [`GET /teams/${TEAM.id}/shifts`]: listShifts,
    },

    async handleRequest(request) {
      const response = api.fault === "dropRequest" ? null : routeRequest(request);
      if (api.fault) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      return { ...response, headers: {}, config: request };
    },
  };

  function writeShift({ method, data, params, headers }, current) {
    const { version, ...fields } = { ...params, ...JSON.parse(data ?? "{}") };
    if (method === "post" && shifts.has(fields.id))
      return buildErrorResponse(409, "DUPLICATE_ID", "Duplicate id");
    if (method !== "post" && !current) return buildErrorResponse(404, "NOT_FOUND", "Not found");
    if (current && (current.version !== version || current.deletedAt)) {
      return buildErrorResponse(409, "VERSION_CONFLICT", "This shift was changed by someone else");
    }
    const deletedAt = method === "delete" ? new Date().toISOString() : null;
    const shift = buildShift({ ...current, ...fields, deletedAt, version: (version ?? 0) + 1 });
    shifts.set(shift.id, shift);
    api.appliedKeys.push(headers["Idempotency-Key"]);
    return buildSuccessResponse(shift);
  }

  function writeShiftOnce(request, current) {
    const key = request.headers["Idempotency-Key"];
    const fingerprint = JSON.stringify([request.url, request.data, request.params]);
    const record = idempotencyRecords.get(key);
    if (record?.fingerprint === fingerprint) return record.response;
    if (record)
      return buildErrorResponse(409, "IDEMPOTENCY_KEY_REUSED", "Key reused with another request");
    const response = writeShift(request, current);
    if (response.status === 200) idempotencyRecords.set(key, { fingerprint, response });
    return response;
  }

  function routeRequest(request) {
    if (api.isTokenRevoked) return buildErrorResponse(401, "UNAUTHORIZED", "Please sign in");
    const handler = api.routes[`${request.method.toUpperCase()} ${request.url}`];
    if (handler) return buildSuccessResponse(handler(request));

    const shiftPath = /^\/shifts(?:\/([^/]+))?$/.exec(request.url);
    const current = shifts.get(shiftPath?.[1]);
    if (shiftPath && request.method !== "get") return writeShiftOnce(request, current);
    return current
      ? buildSuccessResponse(current)
      : buildErrorResponse(404, "NOT_FOUND", "Not found");
  }

  return api;
}
