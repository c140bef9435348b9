import { useQuery } from "@tanstack/react-query";

import { convertNotFoundToNull } from "../../services/api/ApiError.js";
import { queryKeys, useApi } from "../runtime/index.js";

/** Returns the query of a member's profile. Its data is null when inaccessible. */
export function useMemberProfile(memberId) {
  const { members } = useApi();
  return useQuery({
    queryKey: queryKeys.member(memberId),
    queryFn: () => members.getMember(memberId).catch(convertNotFoundToNull),
  });
}

/** Returns the live query of the members whom the user has blocked. */
export function useBlockedMembers() {
  return useQuery({
    queryKey: queryKeys.blockedMembers,
    queryFn: useApi().blocks.getBlockedMembers,
  });
}

/** Returns the query of the threads in which the user has received a message. */
export function useReportableConversations() {
  return useQuery({
    queryKey: queryKeys.reportableConversations,
    queryFn: useApi().reports.getReportableConversations,
  });
}
