import {
  deleteSession,
  findSessionUser,
  selectRevokedSessions,
} from "../queries/sessions.js";
import { hashToken } from "../utils/hashing.js";
import { getIpAddressKey } from "../utils/ipAddress.js";
import { RequestError } from "../utils/RequestError.js";
import { assertNotSuspended } from "./guards.js";

/** Returns the viewer of `token`: a users row with `session_id`. Counts the request. */
export async function authenticateSession(
  { pool, rateLimiter },
  { token, ipAddress }
) {
  const viewer =
    typeof token === "string" &&
    (await findSessionUser(pool, hashToken(token)));
  if (!viewer) {
    await rateLimiter.countRequest(
      "requestsPerIpAddress",
      getIpAddressKey(ipAddress)
    );
    throw new RequestError("unauthorized");
  }
  await rateLimiter.countRequest("requestsPerMember", viewer.id);
  return viewer;
}

/** Like authenticateSession, for an account that has accepted the agreement. */
export async function authenticateMember(context, credentials) {
  const viewer = await authenticateSession(context, credentials);
  if (viewer.agreed_at === null) throw new RequestError("agreement_required");
  return viewer;
}

/** Like authenticateMember, for a moderator who is not suspended. */
export async function authenticateModerator(context, credentials) {
  const viewer = await authenticateMember(context, credentials);
  if (viewer.role !== "moderator") throw new RequestError("forbidden");
  assertNotSuspended(viewer, context.clock.now());
  return viewer;
}

export async function revokeSession({ pool, broadcaster }, viewer) {
  await deleteSession(pool, viewer.session_id);
  broadcaster.disconnectSockets(viewer.session_id);
}

export async function disconnectRevokedSessions(
  { pool, broadcaster },
  sessionIds
) {
  for (const { id } of await selectRevokedSessions(pool, sessionIds)) {
    broadcaster.disconnectSockets(id);
  }
}
