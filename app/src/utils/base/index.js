export * from "./announceText.js";
export * from "./contactUrl.js";
export * from "./dates.js";
export * from "./dismissKey.js";
export * from "./errors.js";
export * from "./focus.js";
export * from "./pressPosition.js";
export * from "./toast.js";
