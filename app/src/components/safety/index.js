export * from "./NoticeCard.jsx";
export * from "./ProfileSummary.jsx";
export * from "./ReasonPicker.jsx";
