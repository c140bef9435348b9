export * from "./base/index.js";
export * from "./chat/index.js";
export * from "./crisis/index.js";
export * from "./device/index.js";
