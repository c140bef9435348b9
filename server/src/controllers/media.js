import { randomUUID } from "node:crypto";

import { encodePhoto } from "../gateways/photoEncoder.js";
import { findVisibleMessageByPhoto } from "../queries/messages.js";
import { findUnattachedPhoto, insertPhoto } from "../queries/photos.js";
import { serializeMessage } from "../serializers/messages.js";
import { RequestError } from "../utils/RequestError.js";
import { assertFound, assertNotSuspended } from "./guards.js";

export async function uploadPhoto(
  { pool, clock, mediaStore },
  viewer,
  { photo }
) {
  assertNotSuspended(viewer, clock.now());
  const renditions = await encodePhoto(photo);
  const { width, height } = renditions.full.info;
  const photoPath = `${randomUUID()}.jpg`;
  // The row comes first, so that clean-up finds the files after a crash.
  await insertPhoto(pool, {
    photoPath,
    uploaderId: viewer.id,
    width,
    height,
    now: clock.now(),
  });
  await mediaStore.writePhoto(photoPath, renditions).catch((cause) => {
    throw new RequestError("service_unavailable", {
      message: "Photos can’t be saved right now. Please try again later.",
      cause,
    });
  });
  return { photo_path: photoPath, photo_width: width, photo_height: height };
}

/** Returns the file of a photo in a message that the viewer sees, or of their own upload. */
export async function getPhotoFilePath(
  { pool, mediaStore },
  viewer,
  { path, size }
) {
  const row = await findVisibleMessageByPhoto(pool, viewer.id, path);
  assertFound(
    row
      ? serializeMessage(row).photo_path
      : await findUnattachedPhoto(pool, viewer.id, path)
  );
  return mediaStore.getFilePath(path, size);
}
