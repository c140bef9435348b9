export * from "./AccountCard.jsx";
export * from "./NotificationExample.jsx";
export * from "./PrivacyCover.jsx";
export * from "./SettingsTile.jsx";
export * from "./SwitchCard.jsx";
export * from "./ThemePicker.jsx";
