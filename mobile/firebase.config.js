const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } = process.env;

// Firebase's config plugins and its Xcode build phase fail without Google's service files,
// so a build without them leaves these packages out.
module.exports = {
  FIREBASE_PACKAGES: ["@react-native-firebase/app", "@react-native-firebase/crashlytics"],
  GOOGLE_SERVICE_FILES: { android: GOOGLE_SERVICES_JSON, ios: GOOGLE_SERVICE_INFO_PLIST },
  HAS_FIREBASE: Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST),
};
