import {
  MAX_MESSAGE_LENGTH,
  MESSAGE_PAGE_SIZE,
  REACTION_EMOJIS,
} from "@porchside/common";
import Joi from "joi";

import { PHOTO_SIZES } from "../gateways/mediaStore.js";
import {
  beforeSchema,
  booleanSchema,
  counterSchema,
  createTextSchema,
  idSchema,
  photoPathSchema,
  uuidSchema,
} from "./fields.js";

export const sendSchema = Joi.object({
  conversation_id: uuidSchema.required(),
  client_id: uuidSchema.required(),
  body: createTextSchema(0, MAX_MESSAGE_LENGTH).empty(null).default(""),
  photo_path: photoPathSchema.allow(null),
  reply_to_message_id: uuidSchema.allow(null),
  is_sensitive: booleanSchema.default(false),
})
  .custom((payload, helpers) =>
    payload.body || payload.photo_path
      ? payload
      : helpers.message(
          "body must have a visible character unless photo_path is set"
        )
  )
  .label("payload")
  .required();

export const historySchema = idSchema.keys({
  before: beforeSchema,
  limit: counterSchema
    .min(1)
    .max(MESSAGE_PAGE_SIZE)
    .empty("")
    .default(MESSAGE_PAGE_SIZE),
});

export const readCursorSchema = idSchema.keys({
  sequence_number: counterSchema.strict().required(),
});

export const reactionSchema = idSchema.keys({
  emoji: Joi.valid(...REACTION_EMOJIS).required(),
});

export const uploadSchema = Joi.object({ photo: Joi.binary().required() });

export const photoSchema = Joi.object({
  path: photoPathSchema.required(),
  size: Joi.valid(...Object.keys(PHOTO_SIZES)).default("full"),
});
