import type { ExpoConfig } from "expo/config";

const appId = process.env.ORBIT_APP_ID ?? "org.socialconnectiongrid.orbit";
const accent = "#C8381B";

export default {
  name: "Orbit",
  slug: "orbit",
  scheme: "orbit",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Orbit needs this only if your community's server is on this network.",
    },
  },
  android: {
    package: appId,
    // Without Firebase's settings, Android gives the app no push address.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would copy cached chats to the cloud, and to a phone that is not signed in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: accent,
    },
    // Libraries and the project template ask for these, and the app uses none of them.
    blockedPermissions: [
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "READ_EXTERNAL_STORAGE",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WRITE_CONTACTS",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single" },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    ["expo-router", { asyncRoutes: false, sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 96,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#141110" },
      },
    ],
    [
      "expo-contacts",
      {
        contactsPermission:
          "Orbit finds the people you know by their numbers, which are hashed before they leave your phone. Names are never sent.",
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Orbit uses only the photos that you choose for your profile or a chat.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Orbit reads your location once, to fill in your city. Only the city's name is saved.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        isIosReducedAccuracyByDefault: true,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: accent }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportsRTL: false }],
    "./plugins/no-icloud-backup",
  ],
} satisfies ExpoConfig;
