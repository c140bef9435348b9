export * from "./CrashBoundary.jsx";
export * from "./CrisisAccess.jsx";
export * from "./LoadingScreen.jsx";
