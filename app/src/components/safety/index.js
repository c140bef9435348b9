export * from "./FactList.jsx";
export * from "./MemberRow.jsx";
export * from "./NoticeCard.jsx";
export * from "./ProfileSummary.jsx";
export * from "./QueryList.jsx";
export * from "./ReasonPicker.jsx";
