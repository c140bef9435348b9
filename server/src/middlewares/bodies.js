import { MAX_PHOTO_BYTES } from "@porchside/common";
import express from "express";
import multer from "multer";

import { RequestError } from "../utils/RequestError.js";

const MAX_JSON_BYTES = 32 * 1024;
// The parsers read a refused body to its end, so that its sender gets the
// response and not a reset. Above this length, the refusal does not wait.
const MAX_DRAINED_BYTES = 20_000_000;

const readJson = express.json({ limit: MAX_JSON_BYTES });
const readMultipart = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024 },
}).single("photo");

export function parseJsonBody(request, response, next) {
  if (Number(request.get("content-length")) > MAX_DRAINED_BYTES) {
    throw new RequestError("payload_too_large", {
      message: "That is too large to send.",
    });
  }
  readJson(request, response, (error) => {
    if (!error) return next();
    next(
      error.type === "entity.too.large"
        ? new RequestError("payload_too_large", {
            message: `The request is larger than ${MAX_JSON_BYTES / 1024} KB.`,
          })
        : new RequestError("invalid_request", {
            message: "request body must be a UTF-8 JSON object",
          })
    );
  });
}

/** Sets `request.body.photo` to the bytes of the multipart file `photo`. */
export function parsePhotoBody(request, response, next) {
  readMultipart(request, response, (error) => {
    request.body = { photo: request.file?.buffer };
    if (!error) return next();
    next(
      error.code === "LIMIT_FILE_SIZE"
        ? new RequestError("payload_too_large", {
            message: `That photo is too large. The limit is ${MAX_PHOTO_BYTES / 1e6} MB.`,
          })
        : new RequestError("invalid_request", {
            message: "request body must be multipart with one file named photo",
            field: "photo",
          })
    );
  });
}
