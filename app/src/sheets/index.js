export * from "./auth/index.js";
export * from "./chat/index.js";
export * from "./crisis/index.js";
export * from "./moderation/index.js";
export * from "./safety/index.js";
