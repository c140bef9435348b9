import { createPushGateway } from "@porchside/server/src/gateways/pushGateway.js";

/** Appends each send to `pushes`, then forwards it to the production gateway. */
export function createRecordingPushGateway(broadcaster, pushes) {
  const productionGateway = createPushGateway(broadcaster);
  return {
    send(userId, title, body, data) {
      pushes.push({ userId, title, body, data, sentAt: new Date() });
      return productionGateway.send(userId, title, body, data);
    },
  };
}
