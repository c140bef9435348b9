export * from "./AppLockGate.jsx";
export * from "./NotificationBridge.jsx";
