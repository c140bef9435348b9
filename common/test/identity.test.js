import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import {
  findDisplayNameError,
  isValidEmail,
  normalizeEmail,
  normalizeSignInCode,
} from "../index.js";
import { assertProperty } from "./assertProperty.js";

describe("normalizeEmail", () => {
  it("trims and lowercases", () => {
    assert.equal(normalizeEmail(" Member@Example.COM "), "member@example.com");
  });

  it("removes the invisible characters of a pasted address", () => {
    assert.equal(
      normalizeEmail("\u202a member@exam\u200bple.com\u00a0\u202c\n"),
      "member@example.com"
    );
  });

  it("is idempotent", () => {
    assertProperty(fc.string({ unit: "binary" }), (text) => {
      assert.equal(normalizeEmail(normalizeEmail(text)), normalizeEmail(text));
    });
  });
});

describe("isValidEmail", () => {
  it("accepts tags, apostrophes, subdomains and punycode", () => {
    for (const email of [
      "first.last+porch@example.com",
      "o'brien@mail.example.co.uk",
      "7@163.example",
      "member@example.xn--p1ai",
    ]) {
      assert.equal(isValidEmail(email), true, email);
    }
  });

  it("accepts every dot-atom address of at most 254 characters", () => {
    assertProperty(fc.emailAddress(), (email) => {
      assert.equal(isValidEmail(email), email.length <= 254);
    });
  });

  it("accepts 254 characters and rejects 255", () => {
    assert.equal(isValidEmail("@example.com".padStart(254, "a")), true);
    assert.equal(isValidEmail("@example.com".padStart(255, "a")), false);
  });

  it("rejects typos, lists, display names and line breaks", () => {
    for (const email of [
      "",
      "member",
      "member@",
      "@example.com",
      "member@example",
      "member@example,com",
      "member@example..com",
      "member@example.com.",
      "member.@example.com",
      "mem ber@example.com",
      "member@@example.com",
      "a@example.com,b@example.com",
      "maya <member@example.com>",
      "member@example.com\n",
    ]) {
      assert.equal(isValidEmail(email), false, JSON.stringify(email));
    }
  });
});

describe("normalizeSignInCode", () => {
  for (const text of [" 012 345", "012-345", "Code: 012345.", "０１２３４５"]) {
    it(`returns 012345 for "${text}"`, () => {
      assert.equal(normalizeSignInCode(text), "012345");
    });
  }

  it("returns only ASCII digits", () => {
    assertProperty(fc.string({ unit: "binary" }), (text) => {
      assert.match(normalizeSignInCode(text), /^[0-9]*$/);
    });
  });
});

describe("findDisplayNameError", () => {
  for (const [expectedError, displayNames] of [
    [null, ["sam", "Quiet_River42", "a".repeat(20)]],
    [null, ["badminton_fan", "modest_mouse", "stafford", "supportive_sam"]],
    [null, ["sam1988", "sad_mind", "mad_minute"]],
    ["reserved", ["Bob_Admin", "webadmin", "ModSam", "PorchStaff"]],
    ["too_short", ["", "ab"]],
    ["too_long", ["a".repeat(21)]],
    ["invalid_characters", ["two words", "josé", "a-b", "sam\n", "\u0430dmin"]],
    ["reserved", ["m0d3rat0r", "a_d_m_i_n", "P0rchs1de", "FormerMember"]],
    ["reserved", ["mod_sam", "staff1", "the_official", "Support", "system_1"]],
    ["reserved", ["988", "988_lifeline", "call988"]],
  ]) {
    it(`returns ${expectedError} for ${JSON.stringify(displayNames)}`, () => {
      for (const name of displayNames) {
        assert.equal(findDisplayNameError(name), expectedError, name);
      }
    });
  }

  it("reserves staff and system names in any letter case and with any suffix", () => {
    assertProperty(
      fc.mixedCase(
        fc.constantFrom("moderator", "admin", "porchside", "former_member")
      ),
      fc.stringMatching(/^\w{0,7}$/),
      (name, suffix) => {
        assert.equal(findDisplayNameError(name + suffix), "reserved");
      }
    );
  });

  it("accepts only 3 to 20 ASCII letters, digits and underscores", () => {
    assertProperty(
      fc.stringMatching(/^\w{0,22}$/),
      fc.string({ unit: "grapheme", maxLength: 1 }),
      (prefix, suffix) => {
        fc.pre(findDisplayNameError(prefix + suffix) === null);
        assert.match(prefix + suffix, /^[A-Za-z0-9_]{3,20}$/);
      }
    );
  });
});
