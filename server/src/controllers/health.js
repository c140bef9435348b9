import { pingDatabase } from "../queries/health.js";

export async function checkHealth({ pool }) {
  await pingDatabase(pool);
  return { status: "ok" };
}
