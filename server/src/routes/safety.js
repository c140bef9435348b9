import { Router } from "express";

import {
  blockMember,
  getMember,
  listBlockedMembers,
  searchMembers,
  unblockMember,
} from "../controllers/members.js";
import {
  listReportableConversations,
  reportConversation,
  reportMessage,
} from "../controllers/reports.js";
import { limitRate, requireMember } from "../middlewares/access.js";
import { idSchema, memberIdSchema } from "../schemas/fields.js";
import { memberSearchSchema, reportSchema } from "../schemas/safety.js";
import { respondWith } from "./handlers.js";

export const safetyRouter = Router()
  .get(
    "/members",
    requireMember,
    respondWith(searchMembers, memberSearchSchema)
  )
  .get("/members/:id", requireMember, respondWith(getMember, idSchema))
  .get("/blocks", requireMember, respondWith(listBlockedMembers))
  .put(
    "/blocks/:member_id",
    requireMember,
    respondWith(blockMember, memberIdSchema)
  )
  .delete(
    "/blocks/:member_id",
    requireMember,
    respondWith(unblockMember, memberIdSchema)
  )
  .post(
    "/messages/:id/reports",
    requireMember,
    limitRate("reports"),
    respondWith(reportMessage, reportSchema, 201)
  )
  .get(
    "/reportable-conversations",
    requireMember,
    respondWith(listReportableConversations)
  )
  .post(
    "/conversations/:id/reports",
    requireMember,
    limitRate("reports"),
    respondWith(reportConversation, reportSchema, 201)
  );
