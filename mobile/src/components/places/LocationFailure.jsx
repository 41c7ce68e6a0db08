import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { CircleAlertIcon } from "@/components/ui/icons";
import { useServices } from "@/contexts/ServicesContext";
import { LocationError } from "@/hooks/useDevicePlace";
import { getErrorMessage } from "@/services/toasts";

/** Explains an `error` of useDevicePlace. */
export function LocationFailure({ error }) {
  const { t } = useTranslation();
  const { openSettings } = useServices().location;
  const canOpenSettings = error.code === "permissionDenied" && Boolean(openSettings);
  return (
    <Banner
      role="alert"

      tint="amber"
      icon={CircleAlertIcon}
      message={
        error instanceof LocationError ? t(`placeField.${error.code}`) : getErrorMessage(error)
      }
      action={canOpenSettings && { label: t("placeField.openSettings"), onPress: openSettings }}
    />
  );
}
