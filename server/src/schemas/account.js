import {
  findDisplayNameError,
  isValidEmail,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  normalizeEmail,
  normalizeSignInCode,
  NOTIFICATION_TARGETS,
  SIGN_IN_CODE_LENGTH,
} from "@porchside/common";
import Joi from "joi";

import { formatCalendarDate } from "../utils/time.js";
import { booleanSchema, createStringSchema } from "./fields.js";

function isTimeZone(timeZone) {
  try {
    return Boolean(formatCalendarDate(new Date(0), timeZone));
  } catch {
    return false;
  }
}

export const emailSchema = Joi.object({
  email: createStringSchema({
    normalize: normalizeEmail,
    isValid: isValidEmail,
    description: "one e-mail address",
  }).required(),
});

export const verificationSchema = emailSchema.keys({
  code: createStringSchema({
    normalize: normalizeSignInCode,
    isValid: (code) => code.length === SIGN_IN_CODE_LENGTH,
    description: `${SIGN_IN_CODE_LENGTH} digits`,
  }).required(),
});

export const agreementSchema = Joi.object({
  birth_date: Joi.string(),
  time_zone: createStringSchema({
    isValid: isTimeZone,
    description: "an IANA time zone",
  }),
  us_confirmed: booleanSchema,
  display_name: createStringSchema({
    normalize: (name) => name.trim(),
    isValid: (name) => findDisplayNameError(name) === null,
    description: `${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} ASCII letters, digits or underscores, and not a reserved name`,
  }),
  accepted_expectations: Joi.valid(true),
  accepted_disclaimer: Joi.valid(true),
}).prefs({ presence: "required" });

export const accountSettingsSchema = Joi.object({
  allows_direct_messages: booleanSchema,
  shows_notification_previews: booleanSchema,
}).or("allows_direct_messages", "shows_notification_previews");

export const deletionSchema = Joi.object({
  confirmation: Joi.valid("DELETE").required(),
  erase_messages: booleanSchema.default(false),
});

export const preferenceSchema = Joi.object({
  target: Joi.valid(...NOTIFICATION_TARGETS).required(),
  enabled: booleanSchema.required(),
});

export const pushTokenSchema = Joi.object({
  token: createStringSchema({
    isValid: (token) => /^[!-~]{1,512}$/.test(token),
    description: "1 to 512 printable ASCII characters",
  }).required(),
  platform: Joi.valid("ios", "android", "web").required(),
});
