import assert from "node:assert/strict";
import path from "node:path";
import { describe, it } from "node:test";

import { readConfig } from "../src/config.js";
import { assertFields } from "./support/assertions.js";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://127.0.0.1/porchside",
  SMTP_URL: "smtps://user:pass%23word@mail.example.test",
  MAIL_FROM: "Porchside <no-reply@example.test>",
  SUPPORT_EMAIL: "support@example.test",
  APP_SECRET: "s".repeat(32),
  MEDIA_DIRECTORY: "media",
};

const INVALID_VALUES = {
  DATABASE_URL: ["mysql://user:secret@127.0.0.1/porchside"],
  SMTP_URL: [
    "mail.example.test",
    "smtp://user:pass#word@mail.example.test",
    "smtp://mail.example.test:99999",
  ],
  MAIL_FROM: ["Porchside"],
  SUPPORT_EMAIL: ["helpdesk"],
  APP_SECRET: ["s".repeat(31)],
  HOST: ["two words"],
  PORT: ["eighty", "65536"],
  TRUST_PROXY: ["true", "-1"],
  LOG_LEVEL: ["verbose"],
};

describe("readConfig", () => {
  it("applies defaults to absent and empty optional variables", () => {
    assertFields(readConfig({ ...REQUIRED_VARIABLES, PORT: "" }), {
      host: "127.0.0.1",
      port: 3000,
      trustProxy: 0,
      logLevel: "info",
      mediaDirectory: path.resolve("media"),
    });
  });

  it("names every missing variable at once", () => {
    assert.throws(
      () => readConfig({}),
      new RegExp(Object.keys(REQUIRED_VARIABLES).join(".*"))
    );
  });

  for (const [name, values] of Object.entries(INVALID_VALUES)) {
    it(`names an invalid ${name} without its value`, () => {
      for (const value of values) {
        assert.throws(
          () => readConfig({ ...REQUIRED_VARIABLES, [name]: value }),
          ({ message }) => message.includes(name) && !message.includes(value)
        );
      }
    });
  }
});
