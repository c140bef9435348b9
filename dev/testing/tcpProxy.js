import { once } from "node:events";
import net from "node:net";

/**
 * Starts a loopback TCP proxy to `server`, so that a test can break the network
 * of one client, WebSockets included, while other clients stay connected.
 */
export async function startTcpProxy(server) {
  const sockets = new Set();
  let state = "connected";

  function forwardData(source, destination) {
    sockets.add(source);
    source.on("data", (chunk) => destination.write(chunk));
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.end();
    });
    if (state === "paused") source.pause();
  }

  const proxyServer = net.createServer({ noDelay: true }, (clientSocket) => {
    if (state === "disconnected") {
      clientSocket.destroy();
      return;
    }
    const { hostname: host, port } = new URL(server.url);
    const serverSocket = net.connect({ host, port, noDelay: true });
    forwardData(clientSocket, serverSocket);
    forwardData(serverSocket, clientSocket);
  });
  await once(proxyServer.listen(0, "127.0.0.1"), "listening");

  /** Closes every connection, and each new one, until resume(). */
  function disconnect() {
    state = "disconnected";
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${proxyServer.address().port}`,
    disconnect,
    /** Keeps connections open but holds their data back until resume(). */
    pause() {
      state = "paused";
      for (const socket of sockets) socket.pause();
    },
    resume() {
      state = "connected";
      for (const socket of sockets) socket.resume();
    },
    async close() {
      disconnect();
      await once(proxyServer.close(), "close");
    },
  };
}
