import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import {
  countCodePoints,
  createExcerpt,
  isBlankText,
  normalizeText,
} from "../index.js";
import { assertProperty } from "./assertProperty.js";

const invisibleCharacter = fc.constantFrom(
  ..." \t\n\0\u00a0\u00ad\u0301\u200b\u200d\u202e\u2060\u2066\u2800\u3000\u3164\ufe0f\ufeff"
);
const invisibleText = fc.string({ unit: invisibleCharacter });
const arbitraryText = fc.string({
  unit: fc.oneof(
    invisibleCharacter,
    fc.constantFrom("\ud83d", "\ude00"),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 })
  ),
});

describe("countCodePoints", () => {
  it("counts 2,000 emoji as 2,000", () => {
    assert.equal(countCodePoints("😀".repeat(2000)), 2000);
  });

  it("returns the number of code points that the text was built from", () => {
    assertProperty(
      fc.array(fc.string({ unit: "binary", minLength: 1, maxLength: 1 })),
      (codePoints) => {
        assert.equal(countCodePoints(codePoints.join("")), codePoints.length);
      }
    );
  });
});

describe("isBlankText", () => {
  it("returns true for any sequence of invisible characters", () => {
    assertProperty(invisibleText, (text) => {
      assert.equal(isBlankText(text), true);
    });
  });

  it("returns false when one character is visible", () => {
    assertProperty(
      invisibleText,
      fc.constantFrom(..."a.0é字ش😀❤"),
      invisibleText,
      (...parts) => {
        assert.equal(isBlankText(parts.join("")), false);
      }
    );
  });
});

describe("normalizeText", () => {
  it("keeps text as typed", () => {
    for (const text of [
      "line one\n\n  line two\tend",
      "<b>not markup</b> &amp; https://example.com/?a=1&b=2",
      "👩\u200d👩\u200d👧 ❤\ufe0f",
      "cafe\u0301 ﬁ ２",
      "می\u200cخواهم שלום\u200f",
    ]) {
      assert.equal(normalizeText(text), text);
    }
  });

  it("trims, and removes NUL and bidirectional controls", () => {
    assert.equal(normalizeText("\u202e a\0b\u2066c\u2069 \0\n"), "abc");
  });

  it("returns an empty string exactly when the text is blank", () => {
    assertProperty(arbitraryText, (text) => {
      assert.equal(normalizeText(text) === "", isBlankText(text));
    });
  });

  it("returns well-formed text without NUL that is no longer than the input", () => {
    assertProperty(arbitraryText, (text) => {
      const storedText = normalizeText(text);
      assert.ok(storedText.isWellFormed());
      assert.ok(!storedText.includes("\0"));
      assert.ok(countCodePoints(storedText) <= countCodePoints(text));
    });
  });

  it("is idempotent, so the device and the server store the same text", () => {
    assertProperty(arbitraryText, (text) => {
      assert.equal(normalizeText(normalizeText(text)), normalizeText(text));
    });
  });
});

describe("createExcerpt", () => {
  it("joins lines and keeps text that fits", () => {
    assert.equal(createExcerpt("one\n\n two", 7), "one two");
  });

  it("ends truncated text with an ellipsis", () => {
    assert.equal(createExcerpt("😀😀😀😀", 3), "😀😀…");
  });

  it("stays within maxLength and never splits a surrogate pair", () => {
    assertProperty(
      fc.string({ unit: "binary" }),
      fc.integer({ min: 1, max: 12 }),
      (text, maxLength) => {
        const excerpt = createExcerpt(text, maxLength);
        assert.ok(countCodePoints(excerpt) <= maxLength);
        assert.ok(excerpt.isWellFormed());
      }
    );
  });
});
