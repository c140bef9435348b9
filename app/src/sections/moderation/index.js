export * from "./ModerationViews.jsx";
export * from "./ModeratorGuard.jsx";
export * from "./ReportContext.jsx";
