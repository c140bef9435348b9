export * from "./BlockedMemberList.jsx";
export * from "./NoticeHost.jsx";
export * from "./ReportableConversationList.jsx";
