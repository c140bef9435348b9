import {
  BUNDLED_RESOURCES,
  findInvalidResourceField,
  MINUTE_MS,
} from "@porchside/common";
import { useQuery } from "@tanstack/react-query";

import { queryKeys, useApi } from "../runtime/index.js";

function isUsableList(resources) {
  return (
    Array.isArray(resources) &&
    resources.length > 0 &&
    !resources.some(findInvalidResourceField)
  );
}

/**
 * Returns `{resources, supportEmail}`. The server's list, which is stored for
 * offline use, replaces the bundled one unless it is empty or invalid.
 * `supportEmail` is undefined until the server has answered once.
 */
export function useResources() {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.resources,
    queryFn: () => api.resources.getResources(),
    staleTime: MINUTE_MS,
    meta: { persist: true },
  });
  return {
    resources: isUsableList(data?.resources)
      ? data.resources
      : BUNDLED_RESOURCES,
    supportEmail: data?.support_email,
  };
}
