export * from "./base/index.js";
export * from "./chat/index.js";
export * from "./crisis/index.js";
export * from "./device/index.js";
export * from "./moderation/index.js";
