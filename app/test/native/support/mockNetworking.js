import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

let nextRequestId = 1;

// The native sendRequest has a different signature on each platform.
const parseRequest = Platform.select({
  ios({ method, url, headers, data }, onCreated) {
    const requestId = nextRequestId++;
    onCreated(requestId);
    return { requestId, method, url, headers, data };
  },
  android: (method, url, requestId, headerEntries, data) => ({
    requestId,
    method,
    url,
    headers: Object.fromEntries(headerEntries),
    data,
  }),
});

function emitResponse({ requestId, url }, { status = 200, body }) {
  const emitEvent = (name, ...values) =>
    DeviceEventEmitter.emit(name, [requestId, ...values]);
  emitEvent("didReceiveNetworkResponse", status, {}, url);
  emitEvent("didReceiveNetworkData", JSON.stringify(body) ?? "");
  emitEvent("didCompleteNetworkResponse");
}

/**
 * Answers HTTP in place of the native networking module, so that axios,
 * XMLHttpRequest and FormData run as on a phone. `routes` maps "GET /path" to a
 * function that returns `{status, body}`; other requests get a 503. Returns the
 * array of recorded requests.
 */
export function mockNetworking(routes) {
  const requests = [];
  NativeModules.Networking.sendRequest.mockImplementation(async (...values) => {
    const request = parseRequest(...values);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    requests.push({ ...request, route });
    emitResponse(request, (await routes[route]?.(request)) ?? { status: 503 });
  });
  return requests;
}
