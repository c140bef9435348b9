export * from "./ConversationCard.jsx";
