export * from "./MemberProfileSheet.jsx";
export * from "./ReportSheet.jsx";
