export * from "./SignOutDialog.jsx";
