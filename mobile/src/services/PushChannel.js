/**
 * The app's interface to push notifications. Each entry hands in an implementation as
 * `services.pushChannel`.
 *
 * @typedef {"granted" | "denied" | "undetermined" | "unsupported"} PushPermission
 * @typedef {{ token: string, platform: "ios" | "android" }} DeviceToken
 * @typedef {() => void} Unsubscribe
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<PushPermission>} getPermission Never shows a prompt.
 * @property {() => Promise<PushPermission>} requestPermission
 * @property {() => Promise<DeviceToken>} getToken
 * @property {(handler: (token: DeviceToken) => void) => Unsubscribe} onTokenChange
 * @property {(handler: (data: object) => void) => Unsubscribe} onReceive Calls `handler` once for
 *   each push that the user taps, including a tap from before the subscription.
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {() => Promise<void>} unregister Stops pushes and removes those on screen.
 */

/** @type {PushChannel} */
export const UNSUPPORTED_PUSH_CHANNEL = {
  getPermission: async () => "unsupported",
  requestPermission: async () => "unsupported",
  getToken: () => Promise.reject(new Error("This platform has no device token")),
  onTokenChange: () => () => {},
  onReceive: () => () => {},
  openSettings: async () => {},
  unregister: async () => {},
};
