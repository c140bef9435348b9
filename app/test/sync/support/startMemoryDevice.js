import { setImmediate } from "node:timers/promises";

import { createMemorySocketServer } from "../../../../dev/fakes/createMemorySocketServer.js";
import { ApiError } from "../../../src/services/api/ApiError.js";
import { createDevice } from "./startDevice.js";

const USER = {
  id: "member-1",
  display_name: "member_1",
  agreed_at: "2027-01-01T00:00:00Z",
};

/** Resolves after all pending promise callbacks have run. */
export const flushPromises = () => setImmediate();

/** Returns an API method that rejects with an ApiError of `code`. */
export const createFailingRequest = (code) => async () => {
  throw new ApiError({ code, message: code });
};

/** Starts a signed-in device on the in-memory socket server, with mock timers and failing HTTP. */
export async function startMemoryDevice(testContext) {
  const { timers } = testContext.mock;
  timers.enable({ apis: ["setTimeout", "setInterval", "Date"] });
  const server = createMemorySocketServer(USER);
  const device = createDevice({ createSocket: server.createSocket });
  testContext.after(() => device.stop());

  const startRuntime = device.start;
  device.start = () => {
    for (const resource of Object.values(device.runtime.api)) {
      for (const name of Object.keys(resource)) {
        resource[name] = createFailingRequest("unreachable");
      }
    }
    return startRuntime();
  };
  await device.start();
  device.runtime.api.auth.verifyCode = async () => ({
    token: "token",
    user: USER,
  });
  await device.runtime.session.verifyCode("member@example.test", "012345");
  await flushPromises();

  async function advanceTime(durationMs) {
    await flushPromises();
    timers.tick(durationMs);
    await flushPromises();
  }
  function pickPhoto() {
    device.services.photos.nextPick = { bytes: "jpeg", width: 4, height: 3 };
    return device.services.photos.pickPhoto();
  }
  return { server, device, advanceTime, pickPhoto };
}
