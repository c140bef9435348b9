import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, it } from "node:test";

import { DAY_MS } from "@porchside/common";

import {
  assertError,
  assertFields,
  assertOmits,
  countOutcomes,
  createAgreement,
  createTestMember,
  dumpTables,
  getOutcome,
  requestSignInCode,
  runConcurrently,
  signIn,
  startSuiteServer,
} from "./support/index.js";

// Server time, device time zone, birth date, expected outcome.
const AGE_CASES = [
  ["2030-06-15T16:00:00Z", "America/New_York", "2012-06-15", "ok"],
  ["2030-06-15T16:00:00Z", "America/New_York", "2012-06-16", "under_18"],
  ["2030-06-15T05:00:00Z", "Pacific/Honolulu", "2012-06-15", "under_18"],
  ["2030-06-14T15:00:00Z", "Pacific/Guam", "2012-06-15", "ok"],
  ["2030-06-14T11:00:00Z", "Pacific/Kiritimati", "2012-06-15", "under_18"],
  ["2030-02-28T17:00:00Z", "America/Chicago", "2012-02-29", "under_18"],
  ["2030-03-01T17:00:00Z", "America/Chicago", "2012-02-29", "ok"],
];

const INVALID_VALUES = {
  birth_date: [
    "1990-02-30",
    "2999-01-01",
    "1880-01-01",
    "06/15/1990",
    "",
    undefined,
  ],
  time_zone: ["Mars/Olympus", undefined],
  us_confirmed: ["true", undefined],
  display_name: [
    "ab",
    "a".repeat(21),
    "two words",
    "José",
    "Moderator",
    "the_admin",
    "Porchside",
    "call988",
    "former_member",
  ],
  accepted_expectations: [false, undefined],
  accepted_disclaimer: [false, "true"],
};

const REFUSALS = {
  under_18: { birth_date: "2020-01-01" },
  outside_us: { us_confirmed: false },
};

describe("agreement", async () => {
  const server = await startSuiteServer();
  const startSignUp = () => signIn(server, `${randomUUID()}@example.test`);
  const submitAgreement = (client, fields) =>
    client.request("POST", "/me/agreement", createAgreement(fields));

  beforeEach(() => server.clock.freeze("2030-01-01T12:00:00Z"));

  it("gives the same token full access and ignores a submitted role", async () => {
    const client = await startSignUp();
    const { body } = await submitAgreement(client, {
      display_name: " Quiet_River7 ",
      role: "moderator",
    });
    assertFields(body.user, {
      display_name: "Quiet_River7",
      role: "member",
      status: "active",
      agreed_at: "2030-01-01T12:00:00.000Z",
      allows_direct_messages: true,
      shows_notification_previews: false,
    });
    assert.equal((await client.request("GET", "/rooms")).status, 200);
  });

  for (const [time, time_zone, birth_date, expectedOutcome] of AGE_CASES) {
    it(`answers ${expectedOutcome} to a birth on ${birth_date} at ${time} in ${time_zone}`, async () => {
      server.clock.freeze(time);
      const response = await submitAgreement(await startSignUp(), {
        birth_date,
        time_zone,
      });
      assert.equal(getOutcome(response), expectedOutcome);
    });
  }

  it("names an invalid field and keeps the sign-up open", async () => {
    const client = await startSignUp();
    for (const [field, values] of Object.entries(INVALID_VALUES)) {
      for (const value of values) {
        assertError(
          await submitAgreement(client, { [field]: value }),
          "invalid_request",
          { field }
        );
      }
    }
    assert.equal((await submitAgreement(client)).status, 200);
  });

  for (const [errorCode, fields] of Object.entries(REFUSALS)) {
    it(`closes the account with ${errorCode} and refuses the address for 30 days`, async () => {
      const client = await startSignUp();
      const { email, id } = client.user;
      assertError(
        await submitAgreement(client, {
          ...fields,
          display_name: "refused_name",
        }),
        errorCode
      );
      assertError(await client.request("GET", "/me"), "unauthorized");
      assertOmits(await dumpTables(server), [
        email,
        id,
        "refused_name",
        "2020-01-01",
      ]);

      server.clock.advance(30 * DAY_MS - 1);
      const code = await requestSignInCode(server, email);
      assertError(
        await client.request("POST", "/auth/verify", { email, code }),
        errorCode
      );
      assertOmits(await dumpTables(server), [email]);
      server.clock.advance(1);
      assert.equal((await signIn(server, email)).isNew, true);
    });
  }

  it("gives a name to one of several concurrent sign-ups, ignoring case", async () => {
    const names = ["night_owl", "Night_Owl", "NIGHT_OWL"];
    const clients = await runConcurrently(3, startSignUp);
    const responses = await runConcurrently(3, (index) =>
      submitAgreement(clients[index], { display_name: names[index] })
    );
    assert.deepEqual(countOutcomes(responses), {
      ok: 1,
      duplicate_display_name: 2,
    });
    const refusedClient =
      clients[responses.findIndex(({ status }) => status === 409)];
    assert.equal((await submitAgreement(refusedClient)).status, 200);
  });

  it("changes nothing when a member repeats the agreement", async () => {
    const member = await createTestMember(server);
    const { body } = await submitAgreement(member, REFUSALS.under_18);
    assert.deepEqual(body.user, member.user);
  });
});
