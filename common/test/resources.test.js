import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import {
  BUNDLED_RESOURCES,
  findInvalidResourceField,
  MEETING_RESOURCE_ID,
} from "../index.js";
import { assertProperty } from "./assertProperty.js";

const [lifeline] = BUNDLED_RESOURCES;
const meeting = BUNDLED_RESOURCES.find(({ id }) => id === MEETING_RESOURCE_ID);

describe("BUNDLED_RESOURCES", () => {
  it("starts with 988 by call and by text", () => {
    assert.deepEqual(
      [lifeline.group, lifeline.kind, lifeline.value, lifeline.text_number],
      ["crisis", "phone", "988", "988"]
    );
  });

  it("holds valid resources with unique ids in ascending sort order", () => {
    BUNDLED_RESOURCES.forEach((resource, index) => {
      assert.equal(findInvalidResourceField(resource), null, resource.label);
      for (const earlierResource of BUNDLED_RESOURCES.slice(0, index)) {
        assert.notEqual(earlierResource.id, resource.id);
        assert.ok(earlierResource.sort < resource.sort, resource.label);
      }
    });
  });

  it("schedules no meeting", () => {
    assert.equal(meeting.value, null);
  });
});

describe("findInvalidResourceField", () => {
  for (const [field, invalidValues] of Object.entries({
    id: [undefined, 7],
    group: ["other", null],
    label: ["", " ", "a".repeat(81), "two\nlines"],
    kind: ["email", null],
    value: [null, 988, "", "call us", "*67#", "https://example.com"],
    text_number: ["HOME", undefined],
    text_keyword: ["two words", "A&body=B"],
    hours: ["", "a".repeat(61)],
    note: ["", "a".repeat(161)],
    sort: ["10", 1.5, 2 ** 31],
  })) {
    it(`names an invalid ${field}`, () => {
      for (const value of invalidValues) {
        const resource = { ...lifeline, [field]: value };
        assert.equal(findInvalidResourceField(resource), field, String(value));
      }
    });
  }

  for (const [value, expectedField] of [
    ["https://meet.example.com/j/123?pwd=abc", null],
    ["http://example.com", "value"],
    ["example.com", "value"],
    ["tel:988", "value"],
    ["https://example.com@example.org", "value"],
    ["https://example.com/two words", "value"],
  ]) {
    it(`returns ${expectedField} for the link ${value}`, () => {
      assert.equal(
        findInvalidResourceField({ ...meeting, value }),
        expectedField
      );
    });
  }

  it("rejects arbitrary JSON without throwing", () => {
    assertProperty(fc.jsonValue(), (value) => {
      assert.notEqual(findInvalidResourceField(value), null);
    });
  });
});
