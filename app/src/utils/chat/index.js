export * from "./messageGrouping.js";
export * from "./messagePreview.js";
