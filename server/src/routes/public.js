import { Router } from "express";

import { checkHealth } from "../controllers/health.js";
import { listResources } from "../controllers/resources.js";
import { requestSignInCode, verifySignInCode } from "../controllers/signIn.js";
import { allowAnonymous } from "../middlewares/access.js";
import { emailSchema, verificationSchema } from "../schemas/account.js";
import { parseInput } from "../schemas/parseInput.js";
import { respondWith } from "./handlers.js";

export const publicRouter = Router()
  .get("/health", allowAnonymous, respondWith(checkHealth))
  .get("/resources", allowAnonymous, respondWith(listResources))
  .post(
    "/auth/code",
    allowAnonymous,
    async ({ app, body = {}, ip }, response) => {
      const { email } = parseInput(emailSchema, body);
      await requestSignInCode(app.locals.context, { email, ipAddress: ip });
      response.status(204).end();
    }
  )
  .post(
    "/auth/verify",
    allowAnonymous,
    async ({ app, body = {} }, response) => {
      const credentials = parseInput(verificationSchema, body);
      response.json(await verifySignInCode(app.locals.context, credentials));
    }
  );
