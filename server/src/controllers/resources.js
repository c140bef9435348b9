import { randomUUID } from "node:crypto";

import { MEETING_RESOURCE_ID } from "@porchside/common";

import {
  deleteResource,
  selectResources,
  upsertResource,
} from "../queries/resources.js";
import {
  assertEditable,
  assertRemovable,
  parseResource,
} from "./resourceRules.js";

const SORT_STEP = 10;

function findResource(resources, resourceKey) {
  return resources.find(({ id, label }) =>
    [id, label.toLowerCase()].includes(resourceKey.toLowerCase())
  );
}

function getResource(resources, resourceKey) {
  const resource = findResource(resources, resourceKey);
  if (!resource)
    throw new Error(`no resource has the id or label "${resourceKey}"`);
  return resource;
}

async function saveResource(pool, resources, resource) {
  const otherResources = resources.filter(({ id }) => id !== resource.id);
  if (findResource(otherResources, resource.label))
    throw new Error(`label "${resource.label}" is already in use`);
  await upsertResource(pool, resource);
  return resource;
}

export async function listResources({ pool, config }) {
  return {
    resources: await selectResources(pool),
    support_email: config.supportEmail,
  };
}

/** Adds and returns a resource. Without `fields.sort`, it comes last in its group. */
export async function addResource({ pool }, fields) {
  const resources = await selectResources(pool);
  const resource = parseResource({
    id: randomUUID(),
    text_number: null,
    text_keyword: null,
    hours: null,
    note: null,
    sort: resources.at(-1).sort + SORT_STEP,
    ...fields,
  });
  return saveResource(pool, resources, resource);
}

/** Changes `fields` of the resource whose id or label is `resourceKey`, and returns it. */
export async function editResource({ pool }, resourceKey, fields) {
  const resources = await selectResources(pool);
  const resource = getResource(resources, resourceKey);
  const editedResource = parseResource({ ...resource, ...fields });
  assertEditable(resource, editedResource);
  return saveResource(pool, resources, editedResource);
}

/** Removes and returns the resource whose id or label is `resourceKey`. */
export async function removeResource({ pool }, resourceKey) {
  const resource = getResource(await selectResources(pool), resourceKey);
  assertRemovable(resource);
  await deleteResource(pool, resource.id);
  return resource;
}

/** Sets the community meeting's HTTPS `url`; null means that none is scheduled. */
export function setMeetingLink(context, url) {
  return editResource(context, MEETING_RESOURCE_ID, { value: url });
}
