export * from "./age.js";
export * from "./codes.js";
export * from "./events.js";
export * from "./identity.js";
export * from "./limits.js";
export * from "./policies.js";
export * from "./resources.js";
export * from "./text.js";
