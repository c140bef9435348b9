import { combineCleanups, ignoreError } from "../../utils/data/tasks.js";

/**
 * Deletes a picked photo's file once no draft or queue entry refers to it.
 * Returns the function that stops it.
 */
export function deleteUnusedPhotos({ services, stores, memberStorage }) {
  function getUsedUris() {
    const drafts = Object.values(stores.drafts.getState());
    return [...drafts, ...stores.sendQueue.getState().entries].flatMap(
      ({ photo }) => photo?.uri ?? []
    );
  }

  async function deleteIfUnused(uri) {
    // A photo that moves between a draft and the queue is unused until the write ends.
    await memberStorage.flushWrites();
    if (!getUsedUris().includes(uri)) await services.photos.deletePhoto(uri);
  }

  let previousUris = getUsedUris();
  function checkPhotos() {
    const uris = getUsedUris();
    for (const uri of previousUris) {
      if (!uris.includes(uri)) deleteIfUnused(uri).catch(ignoreError);
    }
    previousUris = uris;
  }

  return combineCleanups([
    stores.drafts.subscribe(checkPhotos),
    stores.sendQueue.subscribe(checkPhotos),
  ]);
}
