export * from "./DeleteAccountScreen.jsx";
export * from "./ExpectationsScreen.jsx";
export * from "./NotificationSettingsScreen.jsx";
export * from "./PrivacySettingsScreen.jsx";
export * from "./SettingsScreen.jsx";
