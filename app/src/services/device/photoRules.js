import { MAX_PHOTO_DIMENSION, MAX_PICKED_PHOTO_BYTES } from "@porchside/common";

// Admits a 64-megapixel camera. Decoding takes 4 bytes of memory per pixel.
const MAX_PICKED_PHOTO_PIXELS = 65_000_000;

const JPEG_ENCODINGS = [0.8, 0.6, 0.4].map((compress) => ({
  format: "jpeg",
  compress,
}));

/**
 * For each accepted MIME type, the encodings to try until one fits the upload
 * limit. A PNG stays a PNG where it can: JPEG turns transparent pixels black.
 */
export const ENCODINGS_BY_MIME_TYPE = {
  "image/jpeg": JPEG_ENCODINGS,
  "image/png": [{ format: "png" }, ...JPEG_ENCODINGS],
};

/** `code` is photo_too_large, unsupported_photo_type or unreadable_photo. */
export class PhotoError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "PhotoError";
    this.code = code;
  }
}

/** Throws a PhotoError unless the picker's asset is fit to decode. */
export function validatePickedPhoto({ fileSize, mimeType, width, height }) {
  if (fileSize > MAX_PICKED_PHOTO_BYTES) {
    throw new PhotoError(
      "photo_too_large",
      `fileSize must be at most ${MAX_PICKED_PHOTO_BYTES}, received ${fileSize}`
    );
  }
  if (!ENCODINGS_BY_MIME_TYPE[mimeType]) {
    throw new PhotoError(
      "unsupported_photo_type",
      `mimeType must be image/jpeg or image/png, received ${mimeType}`
    );
  }
  if (width * height > MAX_PICKED_PHOTO_PIXELS) {
    throw new PhotoError(
      "photo_too_large",
      `pixel count must be at most ${MAX_PICKED_PHOTO_PIXELS}, received ${width}x${height}`
    );
  }
}

/** Scales a size down to MAX_PHOTO_DIMENSION on its longer side, never up. */
export function calculateUploadSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(width, height));
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
