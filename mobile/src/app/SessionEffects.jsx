import { useAccountSync } from "@/hooks/useAccount";
import { useDraftSync } from "@/hooks/useDraftSync";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { usePushNotifications } from "@/hooks/usePushNotifications";

/** The app-wide hooks. They run while an account is signed in, once its stored data has loaded. */
export function SessionEffects() {
  useAccountSync();
  useDraftSync();
  useLiveUpdates();
  usePushNotifications();
  return null;
}
