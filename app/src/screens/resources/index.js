export * from "./ResourcesScreen.jsx";
