import {
  findInvalidResourceField,
  MEETING_RESOURCE_ID,
} from "@porchside/common";

import { selectResources, upsertResource } from "../queries/resources.js";
import { RequestError } from "../utils/RequestError.js";

export async function listResources({ pool, config }) {
  return {
    resources: await selectResources(pool),
    support_email: config.supportEmail,
  };
}

/** Sets the community meeting's HTTPS `url`; null means that none is scheduled. */
export async function setMeetingLink({ pool }, url) {
  const resources = await selectResources(pool);
  const resource = {
    ...resources.find(({ id }) => id === MEETING_RESOURCE_ID),
    value: url,
  };
  if (findInvalidResourceField(resource)) {
    throw new RequestError("invalid_request", {
      message: `url must be an https:// URL, received ${url}`,
    });
  }
  await upsertResource(pool, resource);
}
