/**
 * Uploads the photo of a queue `entry` unless a valid upload exists, then sends
 * it. Resolves with the stored message. Sends nothing after `signal` aborts.
 */
export async function deliverEntry(context, entry, options) {
  const { services, api, connection } = context;
  const { signal, onProgress, onPhotoPath } = options;

  let photoPath = entry.photo_path;
  if (entry.photo && !photoPath) {
    onProgress(0);
    const uploadPart = await services.photos.createUploadPart(entry.photo.uri);
    const upload = await api.media.uploadPhoto(uploadPart, {
      signal,
      onProgress,
    });
    photoPath = upload.photo_path;
    await onPhotoPath(photoPath);
    if (signal.aborted)
      throw new Error(`Delivery of ${entry.client_id} was aborted`);
  }

  try {
    return await connection.sendMessage({
      conversation_id: entry.conversation_id,
      client_id: entry.client_id,
      body: entry.body,
      photo_path: photoPath ?? undefined,
      reply_to_message_id: entry.reply_to_message_id ?? undefined,
      is_sensitive: entry.is_sensitive,
    });
  } catch (error) {
    const hasUploadExpired = entry.photo_path && error.field === "photo_path";
    if (!hasUploadExpired) throw error;
    await onPhotoPath(null);
    return deliverEntry(context, { ...entry, photo_path: null }, options);
  }
}
