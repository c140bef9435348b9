import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  BACKUP_RETENTION_DAYS,
  COMMUNITY_EXPECTATIONS,
  CRISIS_GUIDANCE,
  DISCLAIMER,
  PUBLIC_PAGE_PATHS,
  RETENTION_DAYS,
} from "@porchside/common";
import {
  createTestClient,
  startTestServer,
} from "@porchside/dev/testing/index.js";

const server = await startTestServer({
  env: { SUPPORT_EMAIL: "o'help@example.test" },
});
after(server.close);
const client = createTestClient(server);

for (const pagePath of Object.values(PUBLIC_PAGE_PATHS)) {
  test(`serves ${pagePath} anonymously with 988 and the escaped support address`, async () => {
    const { status, headers, body } = await client.request("GET", pagePath);
    assert.equal(status, 200);
    assert.equal(headers.get("content-type"), "text/html; charset=utf-8");
    assert.equal(headers.get("set-cookie"), null);
    for (const expectedText of [
      'href="tel:988"',
      'href="sms:988"',
      'href="mailto:o&#39;help@example.test"',
      `href="${pagePath}" aria-current="page"`,
      CRISIS_GUIDANCE,
      DISCLAIMER,
    ]) {
      assert.ok(body.includes(expectedText), expectedText);
    }
    assert.doesNotMatch(body, /undefined|NaN|<script/);
  });
}

test("takes the expectations and retention periods from common", async () => {
  const terms = await client.requestOrThrow("GET", PUBLIC_PAGE_PATHS.terms);
  for (const { title, body } of COMMUNITY_EXPECTATIONS) {
    assert.ok(terms.includes(title) && terms.includes(body), title);
  }
  const privacy = await client.requestOrThrow("GET", PUBLIC_PAGE_PATHS.privacy);
  assert.ok(
    privacy.includes(
      `personal data within ${RETENTION_DAYS.reportedContentErasure} days`
    )
  );
  assert.ok(privacy.includes(`backups within ${BACKUP_RETENTION_DAYS} days`));
});

test("allows no script or other origin, and does not upgrade plain HTTP", async () => {
  const { headers } = await client.request("GET", PUBLIC_PAGE_PATHS.privacy);
  const policy = headers.get("content-security-policy");
  assert.match(policy, /default-src 'self'/);
  assert.match(policy, /script-src 'none'/);
  assert.doesNotMatch(policy, /https:|upgrade-insecure-requests/);
});

test("serves cacheable assets and no template", async () => {
  for (const fileName of ["pages.css", "logo.svg", "Inter_600SemiBold.ttf"]) {
    const { status, headers } = await client.request(
      "GET",
      `/assets/${fileName}`
    );
    assert.equal(status, 200, fileName);
    assert.match(headers.get("cache-control"), /^public/);
  }
  for (const fileName of [
    "",
    "missing.css",
    "..%2Ftemplates%2Flayout.eta",
    "%00",
  ]) {
    assert.equal(
      (await client.request("GET", `/assets/${fileName}`)).status,
      404,
      fileName
    );
  }
});
