export * from "./MessagesScreen.jsx";
export * from "./NewMessageScreen.jsx";
export * from "./RoomsScreen.jsx";
