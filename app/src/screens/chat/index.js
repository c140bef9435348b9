export * from "./ChatScreen.jsx";
