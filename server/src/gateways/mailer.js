import nodemailer from "nodemailer";

// Below the app's request timeout, so that sign-in can report a stalled server.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom }
  );
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ to, subject, text }).catch((error) => {
        // SMTP replies quote the recipient, and logs and job rows store this error.
        const reason = error.message.replace(/\S*@\S*/g, "[address]");
        throw new Error(`SMTP delivery failed with ${error.code}: ${reason}`);
      });
    },
  };
}
