import {
  authenticateMember,
  authenticateModerator,
  authenticateSession,
} from "../controllers/sessions.js";
import { getIpAddressKey } from "../utils/ipAddress.js";

function createGuard(authenticate) {
  return async (request, response, next) => {
    const token = request.get("authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
    response.locals.viewer = await authenticate(request.app.locals.context, {
      token,
      ipAddress: request.ip,
    });
    next();
  };
}

export const requireSession = createGuard(authenticateSession);
export const requireMember = createGuard(authenticateMember);
export const requireModerator = createGuard(authenticateModerator);

/** Marks a route as public and applies the request limit of its IP address. */
export async function allowAnonymous(request, response, next) {
  await request.app.locals.context.rateLimiter.countRequest(
    "requestsPerIpAddress",
    getIpAddressKey(request.ip)
  );
  next();
}

/** Applies `RATE_LIMITS[limitName]` to the authenticated viewer. */
export function limitRate(limitName) {
  return async (request, response, next) => {
    await request.app.locals.context.rateLimiter.countAction(
      limitName,
      response.locals.viewer.id
    );
    next();
  };
}
