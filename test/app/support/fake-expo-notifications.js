// The part of expo-notifications that the phone adapter uses, and the system behind it.
import { Platform } from "react-native";

const tokenListeners = new Set();
const responseListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function emitToken() {
  const devicePushToken = { type: Platform.OS, data: system.token };
  tokenListeners.forEach((listener) => listener(devicePushToken));
  return devicePushToken;
}

export const system = {
  reset() {
    Object.assign(system, {
      status: "undetermined",
      promptAnswer: "granted",
      token: "first-token",
      hasChannel: false,
      lastResponse: null,
    });
  },

  changeToken(token) {
    system.token = token;
    emitToken();
  },

  tapNotification(data, identifier = "push-1") {
    system.lastResponse = { notification: { request: { identifier, content: { data } } } };
    responseListeners.forEach((listener) => listener(system.lastResponse));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();

export const setNotificationChannelAsync = async () => (system.hasChannel = true);
export const addPushTokenListener = (listener) => addListener(tokenListeners, listener);
export const getDevicePushTokenAsync = async () => emitToken();
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  return addListener(responseListeners, listener);
}

export async function getPermissionsAsync() {
  const canAskAgain = system.status === "undetermined" || Platform.OS === "android";
  return { granted: system.status === "granted", canAskAgain };
}

export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === "ios" || system.hasChannel;
  if (canPrompt && system.status === "undetermined") system.status = system.promptAnswer;
  return getPermissionsAsync();
}
