export { createTestClient } from "./client.js";
export { createTestClock } from "./clock.js";
export { createTestEnvironment } from "./environment.js";
export { fillConversation } from "./fillConversation.js";
export {
  createAgreement,
  createTestMember,
  requestSignInCode,
  signIn,
} from "./member.js";
export { createOversizedPng, createTestPhoto } from "./photo.js";
export { createScratchDatabase, createScratchDirectory } from "./scratch.js";
export { runAdminCommand, startServerProcess } from "./serverProcess.js";
export { startTcpProxy } from "./tcpProxy.js";
export { startTestServer } from "./testServer.js";
export { waitUntil } from "./waitUntil.js";
