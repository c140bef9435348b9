import { QueryClient } from "@tanstack/react-query";

/** Returns a query client whose requests fail while offline instead of pausing. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
