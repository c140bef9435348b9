import { queryRows } from "../gateways/database.js";

export function selectResources(database) {
  return queryRows(database, "SELECT * FROM resources ORDER BY sort, label");
}

export function upsertResource(database, resource) {
  return queryRows(
    database,
    `INSERT INTO resources SELECT * FROM json_populate_record(NULL::resources, $1)
     ON CONFLICT (id) DO UPDATE
     SET (id, "group", label, kind, value, text_number, text_keyword, hours, note, sort)
       = ROW(excluded.*)`,
    [JSON.stringify(resource)]
  );
}

export function deleteResource(database, resourceId) {
  return queryRows(database, "DELETE FROM resources WHERE id = $1", [
    resourceId,
  ]);
}
