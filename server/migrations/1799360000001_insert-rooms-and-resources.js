import { BUNDLED_RESOURCES, ROOM_IDS, ROOM_TITLES } from "@porchside/common";

/** Fills a new database with the rooms and resources that the app bundles. */
export async function up({ db }) {
  await db.query(
    `INSERT INTO rooms (id, title, sort)
     SELECT * FROM unnest($1::text[], $2::text[]) WITH ORDINALITY`,
    [ROOM_IDS, Object.values(ROOM_TITLES)]
  );
  await db.query(
    "INSERT INTO conversations (kind, room_id) SELECT 'room', id FROM rooms"
  );
  await db.query(
    `INSERT INTO resources
     SELECT * FROM json_populate_recordset(NULL::resources, $1)`,
    [JSON.stringify(BUNDLED_RESOURCES)]
  );
}
