export * from "./DismissDialog.jsx";
export * from "./LiftSuspensionDialog.jsx";
export * from "./UndoDialog.jsx";
