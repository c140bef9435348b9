import { queryRow, queryRows } from "../gateways/database.js";

export function insertPhoto(
  database,
  { photoPath, uploaderId, width, height, now }
) {
  return queryRow(
    database,
    `INSERT INTO photos (path, uploader_id, width, height, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [photoPath, uploaderId, width, height, now]
  );
}

export function findUnattachedPhoto(database, uploaderId, photoPath) {
  return queryRow(
    database,
    "SELECT path FROM photos WHERE uploader_id = $1 AND path = $2 AND NOT is_attached",
    [uploaderId, photoPath]
  );
}

export function discardUnattachedPhotos(database, uploadedBefore) {
  return queryRow(
    database,
    "UPDATE photos SET uploader_id = NULL WHERE NOT is_attached AND created_at <= $1",
    [uploadedBefore]
  );
}

export function selectDiscardedPhotos(database) {
  return queryRows(
    database,
    `SELECT path FROM photos WHERE uploader_id IS NULL
       AND NOT EXISTS (SELECT FROM messages WHERE photo_path = photos.path)`
  );
}

export function deletePhoto(database, photoPath) {
  return queryRow(database, "DELETE FROM photos WHERE path = $1", [photoPath]);
}
