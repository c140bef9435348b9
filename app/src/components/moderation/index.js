export * from "./MessageExcerpt.jsx";
export * from "./MessagePanel.jsx";
