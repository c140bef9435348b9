export * from "./FactList.jsx";
export * from "./ProfileSummary.jsx";
export * from "./ReasonPicker.jsx";
