import { createTestPhoto } from "./photo.js";
import { connectSocket } from "./socket.js";

let clientCount = 0;

function allocateIpAddress() {
  clientCount += 1;
  const octets = [16, 8, 0].map((shift) => (clientCount >> shift) & 255);
  return `10.${octets.join(".")}`;
}

async function readBody(response) {
  const contentType = response.headers.get("Content-Type") ?? "";
  const bytes = Buffer.from(await response.arrayBuffer());
  if (bytes.length === 0) return null;
  if (contentType.includes("json")) return JSON.parse(bytes);
  return contentType.startsWith("text/") ? bytes.toString() : bytes;
}

/** Returns an API client of `server` with its own IP address. `token` is optional. */
export function createTestClient(server, token) {
  const ipAddress = allocateIpAddress();
  const proxyHeaders = { "X-Forwarded-For": ipAddress };
  let sendSocketPromise = null;

  /** Resolves to `{status, body, headers}` for every status. */
  async function request(method, path, body, headers) {
    const isJson = typeof body === "object" && !(body instanceof FormData);
    const response = await fetch(`${server.url}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...proxyHeaders,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...headers,
      },
    });
    return {
      status: response.status,
      body: await readBody(response),
      headers: response.headers,
    };
  }

  /** Resolves to the response body, and rejects on an error status. */
  async function requestOrThrow(method, path, body) {
    const response = await request(method, path, body);
    if (response.status >= 400) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`
      );
    }
    return response.body;
  }

  const connectClientSocket = () =>
    connectSocket(server.url, token, proxyHeaders);

  async function connectSendSocket() {
    const clearSendSocket = () => {
      sendSocketPromise = null;
    };
    try {
      return (await connectClientSocket()).once("disconnect", clearSendSocket);
    } catch (error) {
      clearSendSocket();
      throw error;
    }
  }

  /** Resolves to the acknowledgement: `{message}` or `{error}`. */
  async function sendMessage(conversationId, body, fields) {
    sendSocketPromise ??= connectSendSocket();
    return (await sendSocketPromise).sendMessage(conversationId, body, fields);
  }

  return {
    token,
    ipAddress,
    request,
    requestOrThrow,
    connectSocket: connectClientSocket,
    sendMessage,
    /** Resolves to the stored message, and rejects on a refusal. */
    async sendMessageOrThrow(...args) {
      const { message, error } = await sendMessage(...args);
      if (error) {
        throw new Error(`message:send returned ${JSON.stringify(error)}`);
      }
      return message;
    },
    async uploadPhoto(
      bytes,
      { fileName = "photo.jpg", type = "image/jpeg" } = {}
    ) {
      const form = new FormData();
      const blob = new Blob([bytes ?? (await createTestPhoto())], { type });
      form.append("photo", blob, fileName);
      return request("POST", "/media", form);
    },
    /** Resolves to the conversation id of the thread with `member`. */
    async openThread(member) {
      const { conversation } = await requestOrThrow("POST", "/conversations", {
        member_id: member.id,
      });
      return conversation.id;
    },
  };
}
