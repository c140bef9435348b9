import { MINUTE_MS } from "@porchside/common";

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Photo uploads and authenticated image sources. */
export function createMediaApi(http) {
  return {
    /** Uploads `uploadPart`. `onProgress` receives a fraction from 0 to 1. */
    uploadPhoto(uploadPart, { onProgress, signal }) {
      const form = new FormData();
      form.append("photo", uploadPart);
      return http.postForm("/media", form, {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
      });
    },

    /** Returns an image source. `reportedMessageId` selects the moderation route. */
    getPhotoSource({ token, photoPath, size, reportedMessageId }) {
      const prefix = reportedMessageId
        ? `/moderation/messages/${reportedMessageId}`
        : "";
      return {
        uri: http.getUri({
          url: `${prefix}/media/${photoPath}`,
          params: { size },
        }),
        headers: { Authorization: `Bearer ${token}` },
      };
    },
  };
}
