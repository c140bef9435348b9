import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "@porchside/common";
import sharp from "sharp";

import { RequestError } from "../utils/RequestError.js";
import { PHOTO_SIZES } from "./mediaStore.js";

const JPEG_OR_PNG_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a)/;

function throwUnsupportedType() {
  throw new RequestError("unsupported_media_type");
}

async function encodeRendition(bytes, dimension, quality = 82) {
  const rendition = await sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(dimension, dimension, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  return rendition.data.length <= MAX_PHOTO_BYTES
    ? rendition
    : encodeRendition(bytes, dimension, quality - 20);
}

/** Re-encodes uploaded `bytes` as upright JPEG renditions without metadata. */
export async function encodePhoto(bytes) {
  // Checked first, so that no other libvips decoder sees an upload.
  if (!JPEG_OR_PNG_SIGNATURE.test(bytes.toString("hex", 0, 8)))
    throwUnsupportedType();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedType);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new RequestError("payload_too_large", {
      message: `That photo is too large. The limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    });
  }
  const [full, small] = await Promise.all([
    encodeRendition(bytes, PHOTO_SIZES.full),
    encodeRendition(bytes, PHOTO_SIZES.small),
  ]).catch(throwUnsupportedType);
  return { full, small };
}
