import configPlugins from "expo/config-plugins.js";

const ACCENT_COLOR = "#5436dd";
const APPLICATION_ID = "org.porchside.app";

// Required-reason APIs that React Native and the Expo modules call.
const ACCESSED_API_REASONS = {
  DiskSpace: ["E174.1"],
  FileTimestamp: ["C617.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};
const COLLECTED_DATA_TYPES = [
  "DeviceID",
  "EmailAddress",
  "EmailsOrTextMessages",
  "Health",
  "OtherDataTypes",
  "OtherUserContent",
  "PhotosorVideos",
  "UserID",
];

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
    ([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })
  ),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      "NSPrivacyCollectedDataTypePurposeAppFunctionality",
    ],
  })),
};

// expo-notifications adds this entitlement, but every notification here is local.
const removePushEntitlement = (config) =>
  configPlugins.withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

/** The Expo config. `assetDirectory` is relative to the Expo project's root. */
export const createAppConfig = (assetDirectory) => ({
  name: "Porchside",
  slug: "porchside",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: ACCENT_COLOR,
  icon: `${assetDirectory}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetDirectory}/monochrome-icon.png`,
      backgroundColor: ACCENT_COLOR,
    },
    // The project template and the libraries declare these; nothing uses them.
    // DETECT_SCREEN_CAPTURE must stay: from Android 14, expo-screen-capture
    // registers a callback at start that throws without it.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one runs last.
    removePushEntitlement,
    "expo-background-task",
    [
      "expo-image-picker",
      {
        photosPermission:
          "Porchside uses only the photos you choose to share in a chat.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-local-authentication",
      {
        faceIDPermission:
          "Porchside uses Face ID to keep your conversations private.",
      },
    ],
    [
      "expo-notifications",
      { icon: `${assetDirectory}/notification-icon.png`, color: ACCENT_COLOR },
    ],
    // Its extraction rules also keep files and databases out of Android's
    // device-to-device transfer, which ignores allowBackup.
    "expo-secure-store",
    [
      "expo-splash-screen",
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: "#f8f7ff",
        dark: { backgroundColor: "#0f1728" },
      },
    ],
  ],
});

export default createAppConfig("./assets");
