import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useDebouncedEffect } from "../base/useDebouncedEffect.js";
import { queryKeys, useApi } from "../runtime/index.js";

const DEBOUNCE_DELAY_MS = 250;

/** Returns the debounced query of the members whose display name matches `term`. */
export function useMemberSearch(term) {
  const api = useApi();
  const [debouncedTerm, setDebouncedTerm] = useState(null);
  useDebouncedEffect(setDebouncedTerm, term, DEBOUNCE_DELAY_MS);
  return useQuery({
    queryKey: queryKeys.memberSearch(debouncedTerm),
    queryFn: () => api.members.searchMembers(debouncedTerm),
    enabled: debouncedTerm !== null,
    placeholderData: keepPreviousData,
  });
}
