import { ANDROID_CHANNEL_ID } from "@aflos/rules/push";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { translator } from "@/services/translator";
import { logger } from "@/utils/logger";

const HANDLED_TAPS_KEY = "aflos.handledPushTaps";
const MAX_HANDLED_TAP_COUNT = 50;

// Android shows no banner in the foreground without the sound.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13 shows its permission prompt only once the app has a channel.
async function createAndroidChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: translator.t("notifications.androidChannelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toDeviceToken({ data, type }) {
  return { token: data, platform: type };
}

// The ids are stored because Android can replay an old tap when it restores the app.
async function handleTapOnce({ notification: { request } }, handler) {
  Notifications.clearLastNotificationResponse();
  const handledIds = JSON.parse(await AsyncStorage.getItem(HANDLED_TAPS_KEY)) ?? [];
  if (handledIds.includes(request.identifier)) return;
  handler(request.content.data);
  const newIds = [request.identifier, ...handledIds].slice(0, MAX_HANDLED_TAP_COUNT);
  await AsyncStorage.setItem(HANDLED_TAPS_KEY, JSON.stringify(newIds));
}

/** The PushChannel over expo-notifications. Its tokens are Apple's and Google's own. */
export function createPhonePushChannel() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  // Taps are handled one at a time, because a cold start can report the same tap twice.
  let tapQueue = Promise.resolve();

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "undetermined" : "denied";
    },

    async requestPermission() {
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? "granted" : "denied";
    },

    async getToken() {
      await createAndroidChannel();
      return toDeviceToken(await Notifications.getDevicePushTokenAsync());
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) =>
        handler(toDeviceToken(token)),
      );
      return () => subscription.remove();
    },

    onReceive(handler) {
      function enqueueTap(response) {
        tapQueue = tapQueue.then(() => handleTapOnce(response, handler)).catch(logger.error);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(enqueueTap);
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) enqueueTap(earlierResponse);
      return () => subscription.remove();
    },

    openSettings: async () => Linking.openSettings(),

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
