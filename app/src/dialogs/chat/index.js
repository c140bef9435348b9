export * from "./DeleteMessageDialog.jsx";
