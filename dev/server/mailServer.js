import { once } from "node:events";
import { SIGN_IN_CODE_LENGTH } from "@porchside/common";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

async function parseMail(stream, envelope) {
  const { from, subject = "", text = "", html } = await simpleParser(stream);
  return {
    from: from?.text,
    to: envelope.rcptTo.map(({ address }) => address),
    subject,
    text,
    html: html || "",
    code: text.match(CODE_PATTERN)?.[0] ?? null,
    receivedAt: new Date(),
  };
}

/**
 * Starts an SMTP server on a free loopback port. It delivers nothing: each mail
 * is appended to `mails` and passed to `onMail` before the sender gets its reply.
 */
export async function startMailServer(onMail) {
  const mails = [];
  let isRejecting = false;
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onMailFrom(address, session, callback) {
      callback(isRejecting ? new Error("Mail is rejected") : null);
    },
    onData(stream, session, callback) {
      parseMail(stream, session.envelope).then((mail) => {
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which must not end this process.
  smtpServer.on("error", () => {});
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mails,
    setRejecting(value) {
      isRejecting = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
