import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { MAX_PHOTO_DIMENSION } from "@porchside/common";

/** The longest side, in pixels, of each stored rendition. */
export const PHOTO_SIZES = { full: MAX_PHOTO_DIMENSION, small: 640 };

/** Stores each rendition of a photo as the file SIZE-PATH in `mediaDirectory`. */
export async function createMediaStore(mediaDirectory) {
  await mkdir(mediaDirectory, { recursive: true, mode: 0o700 }).catch(
    (cause) => {
      throw new Error(`Cannot create MEDIA_DIRECTORY: ${cause.message}`, {
        cause,
      });
    }
  );

  function getFilePath(photoPath, size) {
    return path.join(mediaDirectory, `${size}-${photoPath}`);
  }

  function forEachFile(photoPath, callback) {
    return Promise.all(
      Object.keys(PHOTO_SIZES).map((size) =>
        callback(getFilePath(photoPath, size), size)
      )
    );
  }

  return {
    getFilePath,
    writePhoto: (photoPath, renditions) =>
      forEachFile(photoPath, (filePath, size) =>
        writeFile(filePath, renditions[size].data, { mode: 0o600, flush: true })
      ),
    deletePhoto: (photoPath) =>
      forEachFile(photoPath, (filePath) => rm(filePath, { force: true })),
  };
}
