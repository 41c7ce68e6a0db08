import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { api } from "@/services/api";
import { registerDevice } from "@/services/deviceTokens";
import { showErrorToast } from "@/services/toasts";
import { useUpdatePreferences } from "./usePreferences";
import { usePushPermission, useRequestPushPermission } from "./usePushPermission";

/** Shows the new value while `save` runs, and `savedValue` again if that fails. */
function useSavedSwitch(savedValue, save) {
  const { isPending, variables, mutate } = useMutation({
    mutationFn: save,
    // Mutations in one scope run in order, so the last tap wins.
    scope: { id: "notification-settings" },
    onError: showErrorToast,
  });
  return { isOn: isPending ? variables : savedValue, setIsOn: (isOn) => mutate(isOn) };
}

export function useEmailSetting({ notifyEmail }) {
  const update = useUpdatePreferences();
  return useSavedSwitch(notifyEmail, (isOn) => update.mutateAsync({ notifyEmail: isOn }));
}

function findDisabledReason({ pushStatus, permission, promptResult }) {
  if (pushStatus?.available === false) return "unavailable";
  if (permission === "unsupported") return "unsupported";
  // After a first refusal, Android reports that it can ask again.
  const isDenied =
    permission === "denied" || (permission !== "granted" && promptResult === "denied");
  return isDenied ? "denied" : null;
}

/** `disabledReason` is null, "unavailable", "unsupported" or "denied". */
export function usePushSetting({ notifyPush }) {
  const { pushChannel } = useServices();
  const { data: permission } = usePushPermission();
  const permissionRequest = useRequestPushPermission();
  const update = useUpdatePreferences();
  const { data: pushStatus } = useQuery({
    queryKey: ["push", "status"],
    queryFn: ({ signal }) => api.get("/push-status", { signal }),
  });
  const disabledReason = findDisabledReason({
    pushStatus,
    permission,
    promptResult: permissionRequest.data,
  });

  // A browser shows the account's setting, which applies to the user's phones.
  const isEffective =
    disabledReason === "unsupported" || (!disabledReason && permission === "granted");
  const savedSwitch = useSavedSwitch(notifyPush && isEffective, async (isOn) => {
    if (isOn) await registerDevice(pushChannel);
    await update.mutateAsync({ notifyPush: isOn });
  });

  function turnOn() {
    permissionRequest.mutate(undefined, {
      onSuccess: (newPermission) => newPermission === "granted" && savedSwitch.setIsOn(true),
      onError: showErrorToast,
    });
  }

  return {
    disabledReason,
    isOn: savedSwitch.isOn,
    isLocked: !savedSwitch.isOn && ["unavailable", "unsupported"].includes(disabledReason),
    setIsOn: (isOn) => (isOn ? turnOn() : savedSwitch.setIsOn(false)),
    openSystemSettings: () => pushChannel.openSettings().catch(showErrorToast),
  };
}
