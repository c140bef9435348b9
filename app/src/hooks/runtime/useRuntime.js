import { createContext, useContext } from "react";

export const RuntimeContext = createContext(null);

/** Returns the runtime of the nearest RuntimeProvider. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

/** Returns the device services. */
export function useServices() {
  return useRuntime().services;
}

/** Returns the HTTP API. */
export function useApi() {
  return useRuntime().api;
}
