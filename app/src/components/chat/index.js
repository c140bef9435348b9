export * from "./MessagePhoto.jsx";
export * from "./PhotoViewer.jsx";
