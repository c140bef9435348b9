import { Router } from "express";

import {
  getConversation,
  listRooms,
  listThreads,
  markConversationRead,
  openThread,
} from "../controllers/conversations.js";
import { getPhotoFilePath, uploadPhoto } from "../controllers/media.js";
import {
  deleteOwnMessage,
  getMessage,
  listMessages,
} from "../controllers/messages.js";
import { addReaction, removeReaction } from "../controllers/reactions.js";
import { limitRate, requireMember } from "../middlewares/access.js";
import { parsePhotoBody } from "../middlewares/bodies.js";
import {
  historySchema,
  photoSchema,
  reactionSchema,
  readCursorSchema,
  uploadSchema,
} from "../schemas/chat.js";
import { idSchema, memberIdSchema } from "../schemas/fields.js";
import { respondWith, respondWithFile } from "./handlers.js";

export const chatRouter = Router()
  .get("/rooms", requireMember, respondWith(listRooms))
  .get("/conversations", requireMember, respondWith(listThreads))
  .post(
    "/conversations",
    requireMember,
    respondWith(openThread, memberIdSchema)
  )
  .get(
    "/conversations/:id",
    requireMember,
    respondWith(getConversation, idSchema)
  )
  .get(
    "/conversations/:id/messages",
    requireMember,
    respondWith(listMessages, historySchema)
  )
  .put(
    "/conversations/:id/read-cursor",
    requireMember,
    respondWith(markConversationRead, readCursorSchema)
  )
  .get("/messages/:id", requireMember, respondWith(getMessage, idSchema))
  .delete(
    "/messages/:id",
    requireMember,
    respondWith(deleteOwnMessage, idSchema)
  )
  .put(
    "/messages/:id/reactions/:emoji",
    requireMember,
    limitRate("reactions"),
    respondWith(addReaction, reactionSchema)
  )
  .delete(
    "/messages/:id/reactions/:emoji",
    requireMember,
    limitRate("reactions"),
    respondWith(removeReaction, reactionSchema)
  )
  .post(
    "/media",
    requireMember,
    limitRate("uploads"),
    parsePhotoBody,
    respondWith(uploadPhoto, uploadSchema)
  )
  .get(
    "/media/:path",
    requireMember,
    respondWithFile(getPhotoFilePath, photoSchema)
  );
