import { once } from "node:events";
import net from "node:net";
import os from "node:os";

export const LOOPBACK_ADDRESS = "127.0.0.1";

const VIRTUAL_INTERFACE_NAME = /^(br-|bridge|docker|u?tun|veth|virbr|vmnet)/i;
const PRIVATE_IPV4_ADDRESS = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./;

/** Returns the private address that a phone on the same network can reach, or loopback. */
export function findLanAddress() {
  return (
    Object.entries(os.networkInterfaces())
      .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
      .flatMap(([, assignments]) => assignments.map(({ address }) => address))
      .find((address) => PRIVATE_IPV4_ADDRESS.test(address)) ?? LOOPBACK_ADDRESS
  );
}

/** Returns `preferredPort`, or any free port when that is 0 or in use on `host`. */
export async function findFreePort(preferredPort, host) {
  const server = net.createServer().listen(Number(preferredPort), host);
  try {
    await once(server, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return findFreePort(0, host);
    throw error;
  }
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}
