export * from "@porchside/dev/testing/index.js";

export * from "./actions.js";
export * from "./assertions.js";
export * from "./routes.js";
export * from "./storage.js";
export * from "./suiteServer.js";
