import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";

import { io } from "socket.io-client";

const NO_FAULTS = {
  isHttpDown: false,
  /** Awaited between the server's response and its delivery. A rejection loses the response. */
  interceptResponse: async () => {},
  interceptEvent: (deliver) => deliver(),
  interceptAcknowledgement: (acknowledgement) => acknowledgement,
};

/** An interceptor that loses its event or acknowledgement. */
export const dropPacket = () => new Promise(() => {});

/**
 * Starts an HTTP proxy and a socket wrapper for `server`. Pass `services` to a
 * device, then assign the fields of NO_FAULTS to inject faults.
 */
export async function startFaultTransport(server) {
  let socket = null;

  async function forwardRequest(request, response) {
    const { method, url, headers } = request;
    if (transport.isHttpDown) throw new Error("isHttpDown is true");
    transport.requests.push(`${method} ${url}`);
    const upstream = request.pipe(
      http.request(server.url + url, { method, headers })
    );
    const [result] = await once(upstream, "response");
    const body = await buffer(result);
    await transport.interceptResponse(`${method} ${url}`);
    response.writeHead(result.statusCode, result.headers).end(body);
  }

  function createSocket(url, options) {
    socket = io(server.url, { ...options, reconnectionDelay: 10 });
    const onAny = socket.onAny.bind(socket);
    const emitWithAck = socket.emitWithAck.bind(socket);
    return Object.assign(socket, {
      onAny: (listener) =>
        onAny((name, payload) =>
          transport.interceptEvent(() => listener(name, payload), name)
        ),
      emitWithAck: async (name, payload) =>
        transport.interceptAcknowledgement(await emitWithAck(name, payload)),
    });
  }

  const proxy = http.createServer((request, response) =>
    forwardRequest(request, response).catch(() => response.destroy())
  );
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const transport = {
    ...NO_FAULTS,
    requests: [],
    services: {
      apiUrl: `http://127.0.0.1:${proxy.address().port}`,
      createSocket,
    },
    clearFaults: () => Object.assign(transport, NO_FAULTS),
    interruptSocket: () => socket.io.engine.close(),

    /** Delays the next response that matches `pattern`. Resolves with the function that delivers it. */
    delayResponse: (pattern) =>
      new Promise((resolve) => {
        transport.interceptResponse = async (requestLine) => {
          if (!pattern.test(requestLine)) return;
          transport.interceptResponse = NO_FAULTS.interceptResponse;
          await new Promise(resolve);
        };
      }),

    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
  return transport;
}
