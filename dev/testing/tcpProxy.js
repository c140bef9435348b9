import { once } from "node:events";
import net from "node:net";

/**
 * Starts a loopback TCP proxy to `server.url` (HTTP, PostgreSQL or SMTP), so that
 * a test can break the network of one client while other clients stay connected.
 */
export async function startTcpProxy(server) {
  const sockets = new Set();
  const droppedSockets = new WeakSet();
  let state = "connected";

  function forwardData(source, destination) {
    sockets.add(source);
    const getDestination = () =>
      droppedSockets.has(source) ? null : destination;
    source.on("data", (chunk) => getDestination()?.write(chunk));
    source.on("error", () => getDestination()?.destroy());
    source.on("close", () => {
      sockets.delete(source);
      getDestination()?.end();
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

  const url = new URL(server.url);
  url.host = `127.0.0.1:${proxyServer.address().port}`;

  return {
    url: url.href.replace(/\/$/, ""),
    disconnect,
    /** Discards all further data and closures of the open connections, as a failover does. */
    dropPackets() {
      for (const socket of sockets) droppedSockets.add(socket);
    },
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
