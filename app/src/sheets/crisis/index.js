export * from "./ContactFallback.jsx";
export * from "./CrisisActions.jsx";
export * from "./CrisisSheet.jsx";
