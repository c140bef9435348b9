export * from "./MessageActionSheet.jsx";
export * from "./PendingActionSheet.jsx";
