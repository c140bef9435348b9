import cors from "cors";
import helmet from "helmet";

import { parseJsonBody } from "../middlewares/bodies.js";
import {
  rejectUnknownRoute,
  sendErrorResponse,
} from "../middlewares/errors.js";
import { createRequestLogger } from "../middlewares/requestLog.js";
import { accountRouter } from "./account.js";
import { chatRouter } from "./chat.js";
import { moderationRouter } from "./moderation.js";
import { assetRouter, pageRouter } from "./pages.js";
import { publicRouter } from "./public.js";
import { safetyRouter } from "./safety.js";

export const ROUTERS = [
  publicRouter,
  chatRouter,
  accountRouter,
  safetyRouter,
  moderationRouter,
  pageRouter,
];

const CSP_DIRECTIVES = {
  fontSrc: ["'self'"],
  scriptSrc: ["'none'"],
  styleSrc: ["'self'"],
  // Every asset URL is relative, so it already has the scheme of its page.
  upgradeInsecureRequests: null,
};

// Keeps messages and photos out of proxy caches and the phone's HTTP cache.
function disableCaching(request, response, next) {
  response.set("Cache-Control", "private, no-store");
  next();
}

export function mountRoutes(app, context) {
  app.locals.context = context;
  app.set("trust proxy", context.config.trustProxy);
  app.disable("etag");
  app.use(
    createRequestLogger(context.logger),
    helmet({ contentSecurityPolicy: { directives: CSP_DIRECTIVES } }),
    // Any origin is safe: the API takes bearer tokens and no cookies.
    cors({ maxAge: 7200 }),
    assetRouter,
    disableCaching,
    parseJsonBody,
    ROUTERS,
    rejectUnknownRoute,
    sendErrorResponse
  );
}
