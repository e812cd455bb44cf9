// Expo compiles only this file, so its TypeScript imports need a loader.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { NOTIFICATION_CHANNEL_ID } from "./constants/notifications";
import { colors } from "./constants/theme";
import { version } from "./package.json";
import { readBuildSettings } from "./scripts/buildSettings";

/** Shows the share extension for PDFs only; the dictionary form of the rule cannot name a type. */
const PDF_ACTIVATION_RULE = `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf").@count > 0).@count > 0`;

const settings = readBuildSettings(process.env);

const config: ExpoConfig = {
  name: settings.name,
  slug: "curbsign",
  version,
  scheme: settings.scheme,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: colors.screen,
  primaryColor: colors.accent,
  icon: "./assets/images/icon.png",
  extra: { apiBaseUrl: settings.apiUrl },
  ios: {
    bundleIdentifier: settings.applicationId,
    buildNumber: String(settings.buildNumber),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: settings.allowsCleartext,
      },
    },
  },
  android: {
    package: settings.applicationId,
    versionCode: settings.buildNumber,
    googleServicesFile: settings.googleServicesFile,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: colors.accent,
    },
    // The project template and several Expo modules declare these by default.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-build-properties",
      { android: { usesCleartextTraffic: settings.allowsCleartext } },
    ],
    [
      "expo-camera",
      {
        cameraPermission:
          "Curbsign uses the camera to photograph paper forms for signing.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: colors.accent,
        defaultChannel: NOTIFICATION_CHANNEL_ID,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId: `group.${settings.applicationId}`,
          activationRule: PDF_ACTIVATION_RULE,
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ["application/pdf"],
          multipleShareMimeTypes: ["application/pdf"],
        },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/mark.png",
        imageWidth: 112,
        backgroundColor: colors.screen,
      },
    ],
  ],
};

export default config;
