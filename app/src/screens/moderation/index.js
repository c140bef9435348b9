export * from "./ReportContextScreen.jsx";
export * from "./ReportsScreen.jsx";
