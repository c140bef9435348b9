export * from "./auth/index.js";
export * from "./chat/index.js";
export * from "./conversations/index.js";
export * from "./moderation/index.js";
export * from "./resources/index.js";
export * from "./safety/index.js";
export * from "./settings/index.js";
export * from "./shell/index.js";
