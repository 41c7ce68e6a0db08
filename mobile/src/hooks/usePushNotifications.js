import { HOUR_MS } from "@aflos/rules/limits";
import { getNotificationLink } from "@aflos/rules/notification-link";
import { pushDataSchema } from "@aflos/rules/schemas/notifications";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useSessionStore } from "@/contexts/sessionStore";
import { registerDevice } from "@/services/deviceTokens";
import { openScreen } from "@/services/navigation";
import { usePreferences } from "./usePreferences";
import { usePushPermission, useRequestPushPermission } from "./usePushPermission";

function openTappedPush(pushData) {
  const { data } = pushDataSchema.safeParse(pushData);
  const isForAnotherUser = data?.userId && data.userId !== useSessionStore.getState().user?.id;
  if (!data || isForAnotherUser) return;
  const { screen, params } = getNotificationLink(data);
  openScreen(screen, params);
}

// Also with push off, because that takes the device from an account that signed out offline.
function useDeviceRegistration(pushChannel, permission) {
  const { data: registered, refetch } = useQuery({
    queryKey: ["push", "registration"],
    queryFn: () => registerDevice(pushChannel),
    enabled: permission === "granted",
    staleTime: HOUR_MS,
    meta: { persist: false },
  });

  useEffect(() => {
    if (!registered) return undefined;
    // Reading the token also reports it as a change, which must not restart the registration.
    return pushChannel.onTokenChange(({ token }) => {
      if (token !== registered.token) refetch({ cancelRefetch: false });
    });
  }, [pushChannel, registered, refetch]);
}

// Otherwise a user who has push on would receive no pushes on a new phone.
function usePermissionPrompt(permission) {
  const { data: preferences } = usePreferences();
  const { isIdle, mutate: requestPermission } = useRequestPushPermission();
  const shouldPrompt = isIdle && permission === "undetermined" && preferences?.notifyPush;

  useEffect(() => {
    if (shouldPrompt) requestPermission();
  }, [shouldPrompt, requestPermission]);
}

function useUnregistrationOnSignOut(pushChannel) {
  useEffect(
    () => () => {
      // After a 401 the user remains, and the pushes on screen are still theirs.
      if (!useSessionStore.getState().user) Promise.allSettled([pushChannel.unregister()]);
    },
    [pushChannel],
  );
}

/** Keeps this device registered for the signed-in account, and opens the pushes that are tapped. */
export function usePushNotifications() {
  const { pushChannel } = useServices();
  const { data: permission } = usePushPermission();
  useDeviceRegistration(pushChannel, permission);
  usePermissionPrompt(permission);
  useUnregistrationOnSignOut(pushChannel);
  useEffect(() => pushChannel.onReceive(openTappedPush), [pushChannel]);
}
