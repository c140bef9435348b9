import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { describe, it } from "node:test";
import { setImmediate } from "node:timers/promises";
import { inspect } from "node:util";

import { REQUEST_TIMEOUT_MS } from "@porchside/common";

import { createMailer } from "../src/gateways/mailer.js";
import { assertOmits } from "./support/assertions.js";

const MAIL = {
  to: "private.address@example.test",
  subject: "Hello",
  text: "Hello",
};

async function createMailerWithServer(test, handleConnection) {
  const smtpServer = net.createServer(handleConnection).listen(0, "127.0.0.1");
  await once(smtpServer, "listening");
  test.after(() => smtpServer.close());
  return createMailer({
    smtpUrl: `smtp://127.0.0.1:${smtpServer.address().port}`,
    mailFrom: "sender@example.test",
  });
}

describe("mailer", () => {
  it("removes the address that an SMTP refusal quotes", async (test) => {
    const mailer = await createMailerWithServer(test, (socket) => {
      socket.write("220 ready\r\n");
      socket.on("data", (line) =>
        socket.write(
          line.includes("RCPT")
            ? `550 <${MAIL.to}> is unknown\r\n`
            : "250 OK\r\n"
        )
      );
    });
    const error = await mailer.sendMail(MAIL).catch((error) => error);
    assert.match(error.message, /550 \[address\] is unknown/);
    assertOmits(inspect(error), ["private.address"]);
  });

  it("gives up on a silent server before the app's request timeout", async (test) => {
    let isConnected = false;
    const mailer = await createMailerWithServer(test, () => {
      isConnected = true;
    });
    test.mock.timers.enable({ apis: ["setTimeout"] });
    let error;
    let elapsedMs = 0;
    mailer.sendMail(MAIL).catch((cause) => {
      error = cause;
    });
    while (!error) {
      if (isConnected) {
        test.mock.timers.tick(100);
        elapsedMs += 100;
      }
      await setImmediate();
    }
    assert.match(error.message, /ETIMEDOUT/);
    assert.ok(
      elapsedMs < REQUEST_TIMEOUT_MS,
      `timed out after ${elapsedMs} ms of mock time`
    );
  });
});
