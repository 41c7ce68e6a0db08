const path = require("node:path");
const { COLORS } = require("@aflos/rules/colors");
const { LANGUAGES } = require("@aflos/rules/enums");
const { ANDROID_CHANNEL_ID, APP_BUNDLE_ID } = require("@aflos/rules/push");
const { FIREBASE_PACKAGES, GOOGLE_SERVICE_FILES, HAS_FIREBASE } = require("./firebase.config");
const { version } = require("./package.json");

const BRAND_COLOR = COLORS.light.header;

const LOCATION_PURPOSE = {
  en: "Aflos uses your location only when you ask it to fill in your home or the place of a shift.",
  nl: "Aflos gebruikt je locatie alleen als je daarmee je thuislocatie of de plaats van een dienst invult.",
};

module.exports = ({ projectRoot }) => {
  // Expo reads asset paths relative to the project root, and the dev entry has a root of its own.
  const getAssetPath = (name) => path.relative(projectRoot, path.join(__dirname, "assets", name));

  return {
    name: "Aflos",
    slug: "aflos",
    version,
    scheme: "aflos",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    backgroundColor: BRAND_COLOR,
    icon: getAssetPath("icon.png"),
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en } },
      nl: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.nl } },
    },
    ios: {
      bundleIdentifier: APP_BUNDLE_ID,
      googleServicesFile: GOOGLE_SERVICE_FILES.ios,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_BUNDLE_ID,
      googleServicesFile: GOOGLE_SERVICE_FILES.android,
      // The query cache holds messages, which do not belong in a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath("adaptive-icon.png"),
        monochromeImage: getAssetPath("adaptive-icon.png"),
        backgroundColor: BRAND_COLOR,
      },
      // Expo's template and libraries declare these; the app uses none of them.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
      ],
    },
    web: { output: "single", favicon: getAssetPath("favicon.png"), themeColor: BRAND_COLOR },
    experiments: { baseUrl: "/app" },
    extra: { hasFirebase: HAS_FIREBASE },
    plugins: [
      [
        "expo-splash-screen",
        { image: getAssetPath("splash-icon.png"), imageWidth: 144, backgroundColor: BRAND_COLOR },
      ],
      [
        "expo-notifications",
        {
          icon: getAssetPath("notification-icon.png"),
          color: BRAND_COLOR,
          defaultChannel: ANDROID_CHANNEL_ID,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: LOCATION_PURPOSE.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-localization", { supportedLocales: LANGUAGES }],
      ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
      ...(HAS_FIREBASE ? FIREBASE_PACKAGES : []),
    ],
  };
};
