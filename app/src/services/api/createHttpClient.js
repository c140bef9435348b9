import { REQUEST_TIMEOUT_MS } from "@porchside/common";
import axios from "axios";

import { ApiError } from "./ApiError.js";

function convertError({ response, code, message }) {
  if (response?.data?.error?.code) return new ApiError(response.data.error);
  // A response without the server's error body comes from a proxy.
  if (response) {
    return new ApiError({
      code: "service_unavailable",
      message,
      isProxyError: true,
    });
  }
  const isTimeout = code === axios.AxiosError.ETIMEDOUT;
  return new ApiError({ code: isTimeout ? "timeout" : "unreachable", message });
}

/** Returns an axios instance that resolves with the body or rejects with an ApiError. */
export function createHttpClient({ baseUrl, getToken, onUnauthorized }) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  http.interceptors.request.use(async (config) => {
    const token = await getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  async function hasCurrentToken(config) {
    return config.headers.Authorization === `Bearer ${await getToken()}`;
  }

  http.interceptors.response.use(
    async ({ config, data }) => {
      if (config.headers.Authorization && !(await hasCurrentToken(config))) {
        throw new ApiError({
          code: "session_ended",
          message: `The response of ${config.url} arrived after sign-out`,
        });
      }
      return data;
    },
    async (error) => {
      const apiError = convertError(error);
      if (
        apiError.code === "unauthorized" &&
        (await hasCurrentToken(error.config))
      ) {
        onUnauthorized?.();
      }
      throw apiError;
    }
  );

  return http;
}
