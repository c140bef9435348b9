export * from "./ResourceList.jsx";
