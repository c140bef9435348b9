export * from "./RemoveMessageSheet.jsx";
export * from "./SendSupportSheet.jsx";
export * from "./SuspendAuthorSheet.jsx";
