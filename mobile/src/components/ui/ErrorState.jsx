import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/services/toasts";
import { EmptyState } from "./EmptyState";
import { SearchXIcon, TriangleAlertIcon, WifiOffIcon } from "./icons";

/** Explains why a query has no data, and offers Retry. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const action = { label: t("actions.retry"), onPress: () => onRetry() };

  if (error.isConnectionFailure) {
    return (
      <EmptyState
        icon={WifiOffIcon}
        title={t("states.noConnectionTitle")}
        message={t("states.noConnectionMessage")}
        action={action}
      />
    );
  }
  if (error.status === 404) {
    return (
      <EmptyState
        icon={SearchXIcon}
        title={t("states.notFoundTitle")}
        message={t("states.notFoundMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      tint="red"
      title={t("states.failedTitle")}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
