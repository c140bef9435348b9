import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { BUNDLED_RESOURCES, findInvalidResourceField } from "@porchside/common";
import {
  createTestClient,
  startTestServer,
} from "@porchside/dev/testing/index.js";

import { parseResource } from "../src/controllers/resourceRules.js";
import {
  addResource,
  editResource,
  removeResource,
  setMeetingLink,
} from "../src/controllers/resources.js";
import { runCommand } from "./support/adminCommands.js";

const server = await startTestServer();
after(server.close);

async function findServedResource(label) {
  const { resources } = await createTestClient(server).requestOrThrow(
    "GET",
    "/resources"
  );
  return resources.find((resource) => resource.label === label);
}

describe("resource commands", { concurrency: 3 }, () => {
  test("adds, lists, edits and removes a resource", async () => {
    const label = "County warmline";
    await runCommand(
      server,
      "add-resource",
      "--group=talk",
      `--label= ${label} `,
      "--kind=phone",
      "--value=+1 (202) 555-0142",
      "--note=Evenings"
    );
    const resource = await findServedResource(label);
    assert.equal(resource.value, "1-202-555-0142");
    assert.equal(findInvalidResourceField(resource), null);
    assert.match(
      await runCommand(server, "list-resources"),
      new RegExp(`${resource.id}\ngroup +talk\nlabel +${label}`)
    );

    await runCommand(
      server,
      "edit-resource",
      "county WARMLINE",
      "--note",
      "",
      "--text-number=202.555.0143"
    );
    assert.deepEqual(await findServedResource(label), {
      ...resource,
      note: null,
      text_number: "1-202-555-0143",
    });

    await runCommand(server, "remove-resource", resource.id);
    assert.equal(await findServedResource(label), undefined);
  });

  test("sets and clears the meeting link", async () => {
    const url = "https://meetings.example.test/j/123?pwd=aB";
    await runCommand(server, "set-meeting-link", ` ${url} `);
    await assert.rejects(
      setMeetingLink(server.context, "http://example.test"),
      /must be an https:\/\/ URL/
    );
    assert.equal((await findServedResource("Community meeting")).value, url);

    await runCommand(server, "clear-meeting-link");
    assert.equal((await findServedResource("Community meeting")).value, null);
  });

  test("refuses closed numbers and invalid fields", async () => {
    const validFields = {
      group: "talk",
      label: "Refused",
      kind: "phone",
      value: "202-555-0142",
    };
    for (const [fields, expectedError] of [
      [{ value: "(800) 273-8255" }, /closed or superseded/],
      [{ value: "18009312237" }, /closed or superseded/],
      [{ value: "+1 833–943–5746" }, /closed or superseded/],
      [{ text_number: "66746" }, /text_number 66746 is a closed/],
      [{ value: "1-800-273-TALK" }, /value must be a 10-digit US number/],
      [{ value: "555-0142" }, /value must be a 10-digit US number/],
      [{ value: null }, /value must be a 10-digit US number/],
      [{ kind: "link", value: null }, /value must be an https/],
      [{ kind: "sms", text_number: "741741" }, /text_number needs kind phone/],
      [{ label: null }, /label must be one line/],
      [{ label: "poison help" }, /already in use/],
      [{ text_keyword: "two words" }, /text_keyword must be one word/],
      [{ sort: NaN }, /sort must be an integer/],
    ]) {
      await assert.rejects(
        addResource(server.context, { ...validFields, ...fields }),
        expectedError
      );
    }
    assert.equal(await findServedResource("Refused"), undefined);
  });

  test("accepts every bundled resource unchanged", () => {
    assert.deepEqual(BUNDLED_RESOURCES.map(parseResource), BUNDLED_RESOURCES);
  });

  test("keeps the 988 numbers and the meeting row", async () => {
    const { context } = server;
    const label = "988 Suicide & Crisis Lifeline";
    await assert.rejects(
      editResource(context, label, { value: "211" }),
      /value of .+ is not editable/
    );
    await assert.rejects(
      editResource(context, label, { text_number: null }),
      /not editable/
    );
    await assert.rejects(removeResource(context, label), /cannot be removed/);
    await assert.rejects(
      removeResource(context, "Community meeting"),
      /cannot be removed/
    );
    await editResource(context, label, { note: "Press 2 for Spanish." });
    assert.equal(
      (await findServedResource(label)).note,
      "Press 2 for Spanish."
    );
  });
});
