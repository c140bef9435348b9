import {
  countCodePoints,
  normalizeText,
  REPORT_REASONS,
} from "@porchside/common";
import Joi from "joi";

/** A string that `normalize` cleans and `isValid` accepts; else "FIELD must be `description`". */
export function createStringSchema({
  normalize = String,
  isValid,
  description,
}) {
  return Joi.string().custom((input, helpers) => {
    const value = normalize(input);
    return isValid(value)
      ? value
      : helpers.message(`{#label} must be ${description}`);
  });
}

/** Member-written text in its stored form, `minLength` to `maxLength` code points long. */
export function createTextSchema(minLength, maxLength) {
  return createStringSchema({
    normalize: normalizeText,
    isValid: (text) =>
      text.length >= minLength && countCodePoints(text) <= maxLength,
    description: `from ${minLength} to ${maxLength} characters long`,
  }).min(minLength);
}

export const uuidSchema = createStringSchema({
  normalize: (value) => value.toLowerCase(),
  isValid: (value) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(value),
  description: "a UUID",
});

export const photoPathSchema = createStringSchema({
  isValid: (value) => /^[\w.-]{1,100}$/.test(value),
  description: "a photo_path from POST /media",
});

export const booleanSchema = Joi.boolean().strict();
export const counterSchema = Joi.number().integer().min(0);
export const beforeSchema = counterSchema
  .empty("")
  .default(Number.MAX_SAFE_INTEGER);
export const reasonSchema = Joi.valid(...REPORT_REASONS);

export const idSchema = Joi.object({ id: uuidSchema.required() });
export const memberIdSchema = Joi.object({ member_id: uuidSchema.required() });
