export * from "./Chat.jsx";
