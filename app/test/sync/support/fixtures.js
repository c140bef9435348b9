import { after } from "node:test";

import {
  createTestMember,
  startTestServer,
} from "../../../../dev/testing/index.js";
import { startDevice } from "./startDevice.js";
import { startFaultTransport } from "./startFaultTransport.js";

/** Starts the real server for one test file, with a moderator. */
export async function startSuite() {
  const server = await startTestServer();
  after(() => server.close());
  const moderator = await createTestMember(server, { role: "moderator" });

  /** Starts a device of a new `member` behind a fault transport, with a thread to a new `peer`. */
  async function startFixture(testContext) {
    const [member, peer, transport] = await Promise.all([
      createTestMember(server),
      createTestMember(server),
      startFaultTransport(server),
    ]);
    const threadId = await peer.openThread(member);
    const device = await startDevice(server, member, transport.services);
    async function closeFixture() {
      await device.stop();
      transport.close();
    }
    testContext.after(closeFixture);
    function setOnline(isOnline) {
      transport.isHttpDown = !isOnline;
      device.controls.setOnline(isOnline);
    }
    return {
      member,
      peer,
      threadId,
      device,
      transport,
      setOnline,
      closeFixture,
    };
  }

  const removeMessage = ({ id }) =>
    moderator.requestOrThrow("POST", `/moderation/messages/${id}/remove`, {
      reason: "spam",
      expects_open_report: false,
    });

  return { server, moderator, startFixture, removeMessage };
}
