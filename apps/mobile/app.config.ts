import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.APP_ID || "com.example.nightlife";
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);
const serverUrl = process.env.EXPO_PUBLIC_API_URL;

// Both stores verify universal links over HTTPS only.
const inviteHost = serverUrl?.startsWith("https://") ? new URL(serverUrl).hostname : undefined;

const permissions = {
  en: {
    camera: "The camera scans guests' tickets and passes at the door.",
    photos: "Choose photos for your avatar and your posts.",
  },
  zh: { camera: "用于在入口扫描客人的门票和入场码。", photos: "用于选择头像和动态的照片。" },
};

const config: ExpoConfig = {
  name: "Nightlife",
  slug: "nightlife",
  scheme: "nightlife",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    "zh-Hans": {
      ios: { NSCameraUsageDescription: permissions.zh.camera, NSPhotoLibraryUsageDescription: permissions.zh.photos },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: inviteHost ? [`applinks:${inviteHost}`] : [],
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // Without Firebase's file, Android gives the app no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#2563EB",
    },
    intentFilters: inviteHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: [{ scheme: "https", host: inviteHost, pathPrefix: "/i/" }],
          },
        ]
      : [],
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
  experiments: { baseUrl: "/app" },
  plugins: [
    [
      "expo-camera",
      { cameraPermission: permissions.en.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      { photosPermission: permissions.en.photos, cameraPermission: permissions.en.camera, microphonePermission: false },
    ],
    ["expo-localization", { supportedLocales: ["en", "zh-Hans"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#2563EB" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 112,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#0B0F17" },
      },
    ],
    "expo-iap",
    "expo-image",
    "expo-web-browser",
    // The plugin uploads source maps, and fails the build when it has nowhere to send them.
    ...(process.env.SENTRY_ORG && process.env.SENTRY_PROJECT ? ["@sentry/react-native"] : []),
  ],
};

export default config;
