export * from "./MemberProfileSheet.jsx";
export * from "./NoticeSheet.jsx";
export * from "./ReportConversationSheet.jsx";
export * from "./ReportSheet.jsx";
