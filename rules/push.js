export const DEVICE_PLATFORMS = ["ios", "android"];

// The server addresses each push to these, so they must equal what the app is built with.
export const APP_BUNDLE_ID = "nl.aflos.app";
export const ANDROID_CHANNEL_ID = "notifications";
