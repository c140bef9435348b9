export * from "./BlockDialog.jsx";
export * from "./DiscardDialog.jsx";
export * from "./ReportSentDialog.jsx";
export * from "./UnblockDialog.jsx";
