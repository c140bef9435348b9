import { randomBytes, randomInt } from "node:crypto";

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
} from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import { insertSession } from "../queries/sessions.js";
import {
  consumeSignInCode,
  countSignInAttempt,
  findEmailRestriction,
  replaceSignInCode,
} from "../queries/signIn.js";
import { upsertUser } from "../queries/users.js";
import { serializeUser } from "../serializers/users.js";
import { hashToken } from "../utils/hashing.js";
import { getIpAddressKey } from "../utils/ipAddress.js";
import { RequestError } from "../utils/RequestError.js";
import { addMilliseconds } from "../utils/time.js";

function hashCredentials({ hashWithSecret }, email, code) {
  return {
    emailHash: hashWithSecret(email),
    codeHash: hashWithSecret(`${email} ${code}`),
  };
}

// Others may see the inbox, so the text does not say what Porchside is.
function createCodeMail(email, code) {
  return {
    to: email,
    subject: "Your Porchside sign-in code",
    text: `Your Porchside sign-in code is ${code}

It works once and expires in ${SIGN_IN_CODE_TTL_MS / MINUTE_MS} minutes. Never share it with anyone.

If you did not ask for a code, you can ignore this e-mail.
`,
  };
}

function sendCodeMail(mailer, email, code) {
  return mailer.sendMail(createCodeMail(email, code)).catch((cause) => {
    throw new RequestError("service_unavailable", {
      message:
        "We couldn’t send the e-mail. Check the address, or try again in a few minutes.",
      cause,
    });
  });
}

/** A code that cannot be sent replaces no code and counts only against `ipAddress`. */
export async function requestSignInCode(context, { email, ipAddress }) {
  const { pool, clock, mailer, rateLimiter } = context;
  await rateLimiter.countAction(
    "codesPerIpAddress",
    getIpAddressKey(ipAddress)
  );
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0"
  );
  await rateLimiter.runCountedAction("codesPerEmail", email, () =>
    sendCodeMail(mailer, email, code)
  );
  await replaceSignInCode(pool, {
    ...hashCredentials(context, email, code),
    expiresAt: addMilliseconds(clock.now(), SIGN_IN_CODE_TTL_MS),
  });
}

// Runs outside a transaction, so that a refusal does not roll the attempt back.
async function consumeCode(pool, hashes, now) {
  const storedCode = await countSignInAttempt(pool, hashes.emailHash);
  if (!storedCode) throw new RequestError("invalid_code");
  if (storedCode.expires_at <= now) throw new RequestError("expired_code");
  if (storedCode.attempt_count > MAX_SIGN_IN_CODE_ATTEMPTS) {
    throw new RequestError("expired_code", {
      message: "That code has had too many tries. Ask for a new one.",
    });
  }
  if (!(await consumeSignInCode(pool, hashes)))
    throw new RequestError("invalid_code");
}

export async function verifySignInCode(context, { email, code }) {
  const { pool, clock, config } = context;
  const now = clock.now();
  const hashes = hashCredentials(context, email, code);
  await consumeCode(pool, hashes, now);

  return runTransaction(pool, async (transaction) => {
    const user = await upsertUser(transaction, email, now);
    const restriction = await findEmailRestriction(
      transaction,
      hashes.emailHash,
      now
    );
    if (restriction && restriction.kind !== "suspended")
      throw new RequestError(restriction.kind);
    if (user.status === "suspended" && user.suspended_until === null) {
      throw new RequestError("suspended", {
        message: `This account is permanently suspended. To appeal, write to ${config.supportEmail}.`,
        suspended_until: null,
      });
    }
    const token = randomBytes(32).toString("base64url");
    await insertSession(transaction, {
      userId: user.id,
      tokenHash: hashToken(token),
      now,
    });
    return {
      token,
      user: serializeUser(user, now),
      isNew: user.agreed_at === null,
    };
  });
}
