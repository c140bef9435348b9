export * from "./NoticeHost.jsx";
