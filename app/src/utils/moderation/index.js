export * from "./countReasons.js";
