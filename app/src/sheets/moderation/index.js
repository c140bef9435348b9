export * from "./RemoveMessageSheet.jsx";
