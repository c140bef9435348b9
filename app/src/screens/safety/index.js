export * from "./BlockedMembersScreen.jsx";
export * from "./ReportConversationScreen.jsx";
