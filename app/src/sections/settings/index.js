export * from "./AppLockGate.jsx";
export * from "./DeleteAccountForm.jsx";
export * from "./NotificationBridge.jsx";
export * from "./NotificationSettings.jsx";
export * from "./PrivacySettings.jsx";
export * from "./SettingsMenu.jsx";
