import { queryRow } from "../gateways/database.js";

export function pingDatabase(database) {
  return queryRow(database, "SELECT 1");
}
