export * from "./ConfirmAnswersDialog.jsx";
export * from "./LeaveSignUpDialog.jsx";
