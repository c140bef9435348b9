import {
  MAX_REPORT_NOTE_LENGTH,
  MAX_SUPPORT_NOTICE_LENGTH,
  SUSPENSION_DURATIONS,
} from "@porchside/common";
import Joi from "joi";

import { photoSchema } from "./chat.js";
import {
  beforeSchema,
  booleanSchema,
  counterSchema,
  createTextSchema,
  idSchema,
  reasonSchema,
} from "./fields.js";

const MAX_QUERY_LENGTH = 100;

export const memberSearchSchema = Joi.object({
  query: createTextSchema(0, MAX_QUERY_LENGTH).replace(/^\s*@/, ""),
});

export const reportSchema = idSchema.keys({
  reason: reasonSchema.required(),
  note: createTextSchema(0, MAX_REPORT_NOTE_LENGTH).allow(null),
});

export const removalSchema = idSchema.keys({
  reason: reasonSchema.required(),
  expects_open_report: booleanSchema,
});

export const suspensionSchema = removalSchema.keys({
  duration: Joi.valid(...SUSPENSION_DURATIONS).required(),
  remove_message: booleanSchema.default(true),
  remove_recent_messages: booleanSchema.default(false),
});

export const supportSchema = idSchema.keys({
  body: createTextSchema(1, MAX_SUPPORT_NOTICE_LENGTH).required(),
});

export const reviewPhotoSchema = idSchema.concat(photoSchema);
export const actionPageSchema = Joi.object({ before: beforeSchema });
export const actionIdSchema = Joi.object({ id: counterSchema.required() });
