import { Router } from "express";

import {
  exportAccount,
  getAccount,
  updateAccount,
} from "../controllers/account.js";
import { acceptAgreement } from "../controllers/agreement.js";
import { deleteAccount } from "../controllers/deletion.js";
import { listNotices, markNoticeRead } from "../controllers/notices.js";
import { listPendingNotifications } from "../controllers/notifications.js";
import {
  getPreferences,
  registerPushToken,
  setPreference,
  unregisterPushToken,
} from "../controllers/notificationSettings.js";
import { revokeSession } from "../controllers/sessions.js";
import {
  limitRate,
  requireMember,
  requireSession,
} from "../middlewares/access.js";
import {
  accountSettingsSchema,
  agreementSchema,
  deletionSchema,
  preferenceSchema,
  pushTokenSchema,
} from "../schemas/account.js";
import { idSchema } from "../schemas/fields.js";
import { respondWith } from "./handlers.js";

export const accountRouter = Router()
  .post("/auth/sign-out", requireSession, respondWith(revokeSession))
  .get("/me", requireSession, respondWith(getAccount))
  .post(
    "/me/agreement",
    requireSession,
    respondWith(acceptAgreement, agreementSchema)
  )
  .patch(
    "/me",
    requireMember,
    respondWith(updateAccount, accountSettingsSchema)
  )
  .post(
    "/me/deletion",
    requireMember,
    respondWith(deleteAccount, deletionSchema)
  )
  .get(
    "/me/export",
    requireMember,
    limitRate("exports"),
    respondWith(exportAccount)
  )
  .get("/me/notices", requireMember, respondWith(listNotices))
  .delete(
    "/me/notices/:id",
    requireMember,
    respondWith(markNoticeRead, idSchema)
  )
  .get(
    "/me/notification-preferences",
    requireMember,
    respondWith(getPreferences)
  )
  .put(
    "/me/notification-preferences/:target",
    requireMember,
    respondWith(setPreference, preferenceSchema)
  )
  .put(
    "/me/push-token",
    requireMember,
    respondWith(registerPushToken, pushTokenSchema)
  )
  .delete("/me/push-token", requireMember, respondWith(unregisterPushToken))
  .get(
    "/me/notifications",
    requireMember,
    respondWith(listPendingNotifications)
  );
