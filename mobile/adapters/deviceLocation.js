import { SECOND_MS } from "@aflos/rules/limits";
import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { withTimeout } from "@/utils/withTimeout";

// expo-location has no timeout of its own, and indoors a fix may never come.
const POSITION_TIMEOUT_MS = 20 * SECOND_MS;

export const deviceLocation = {
  /** Resolves with whether the app may use the location while it is in the foreground. */
  async requestPermission() {
    const { status } = await requestForegroundPermissionsAsync();
    return status === PermissionStatus.GRANTED;
  },

  async getPosition() {
    const { coords } = await withTimeout(
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      POSITION_TIMEOUT_MS,
      () => new Error(`No position within ${POSITION_TIMEOUT_MS} ms`),
    );
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
