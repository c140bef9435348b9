import { Router } from "express";

import { listActions } from "../controllers/auditLog.js";
import {
  getReportContext,
  getReviewPhotoFilePath,
  listQueueItems,
} from "../controllers/moderationQueue.js";
import {
  dismissReports,
  removeMessage,
  sendSupport,
  suspendAuthor,
} from "../controllers/reviews.js";
import {
  listSuspensions,
  reinstateMember,
} from "../controllers/suspensions.js";
import { undoAction } from "../controllers/undo.js";
import { requireModerator } from "../middlewares/access.js";
import { idSchema, memberIdSchema } from "../schemas/fields.js";
import {
  actionIdSchema,
  actionPageSchema,
  removalSchema,
  reviewPhotoSchema,
  supportSchema,
  suspensionSchema,
} from "../schemas/safety.js";
import { respondWith, respondWithFile } from "./handlers.js";

export const moderationRouter = Router()
  .use("/moderation", requireModerator)
  .get("/moderation/reports", respondWith(listQueueItems))
  .get(
    "/moderation/messages/:id/context",
    respondWith(getReportContext, idSchema)
  )
  .get(
    "/moderation/messages/:id/media/:path",
    respondWithFile(getReviewPhotoFilePath, reviewPhotoSchema)
  )
  .post(
    "/moderation/messages/:id/dismiss",
    respondWith(dismissReports, idSchema)
  )
  .post(
    "/moderation/messages/:id/remove",
    respondWith(removeMessage, removalSchema)
  )
  .post(
    "/moderation/messages/:id/suspend-author",
    respondWith(suspendAuthor, suspensionSchema)
  )
  .post(
    "/moderation/messages/:id/support",
    respondWith(sendSupport, supportSchema)
  )
  .get("/moderation/actions", respondWith(listActions, actionPageSchema))
  .post("/moderation/actions/:id/undo", respondWith(undoAction, actionIdSchema))
  .get("/moderation/suspensions", respondWith(listSuspensions))
  .delete(
    "/moderation/suspensions/:member_id",
    respondWith(reinstateMember, memberIdSchema)
  );
