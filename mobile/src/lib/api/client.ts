import { errorResponseSchema } from "@rotapin/core/schemas/common";
import { onlineManager } from "@tanstack/react-query";
import { isCancel, type AxiosRequestConfig, type AxiosResponse } from "axios";
import * as z from "zod";
import { getServices } from "@/lib/services";
import { endSession, getSession } from "@/lib/state/session-store";
import { ApiError, UNEXPECTED_ERROR_MESSAGE } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;
const PAYLOAD_TOO_LARGE = { code: "PAYLOAD_TOO_LARGE", message: "This is too large to send" };
const UNEXPECTED_RESPONSE = { code: "UNEXPECTED_RESPONSE", message: UNEXPECTED_ERROR_MESSAGE };

const successResponseSchema = z.object({ data: z.unknown() });

/** For calls whose response data is not used. */
export const ignoredDataSchema = z.unknown();

function reportConnectionFailure(): ApiError {
  onlineManager.setOnline(false);
  return new ApiError(null, {
    code: "CONNECTION_FAILED",
    message: "Can't connect. Check your connection and try again.",
  });
}

function toApiError({ status, data }: AxiosResponse<unknown>): ApiError {
  const error = errorResponseSchema.safeParse(data).data?.error;
  if (error) return new ApiError(status, error);
  // A body without the API's envelope comes from a reverse proxy or a captive portal.
  return status === 413 ? new ApiError(status, PAYLOAD_TOO_LARGE) : reportConnectionFailure();
}

async function sendRequest<Data>(schema: z.ZodType<Data>, config: AxiosRequestConfig) {
  const { apiUrl, httpClient } = getServices();
  const token = getSession()?.token;
  const response = await httpClient
    .request<unknown>({
      baseURL: apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    })
    .catch((error: unknown) => {
      throw isCancel(error) ? error : reportConnectionFailure();
    });

  const envelope = successResponseSchema.safeParse(response.data);
  if (response.status >= 300 || !envelope.success) {
    const error = toApiError(response);
    // A late 401 for an earlier token must not end the session that replaced it.
    if (error.status === 401 && token && token === getSession()?.token) void endSession();
    throw error;
  }

  onlineManager.setOnline(true);
  const result = schema.safeParse(envelope.data.data);
  if (result.success) return result.data;
  throw new ApiError(response.status, { ...UNEXPECTED_RESPONSE, details: result.error.issues });
}

function createMethod(method: "GET" | "DELETE") {
  return <Data>(url: string, schema: z.ZodType<Data>, config?: AxiosRequestConfig) =>
    sendRequest(schema, { ...config, method, url });
}

function createMethodWithBody(method: "POST" | "PUT" | "PATCH") {
  return <Data>(
    url: string,
    schema: z.ZodType<Data>,
    body?: unknown,
    config?: AxiosRequestConfig,
  ) => sendRequest(schema, { ...config, method, url, data: body });
}

/** Each method resolves with the response's `data`, validated by `schema`, or throws `ApiError`. */
export const api = {
  get: createMethod("GET"),
  delete: createMethod("DELETE"),
  post: createMethodWithBody("POST"),
  put: createMethodWithBody("PUT"),
  patch: createMethodWithBody("PATCH"),
};
