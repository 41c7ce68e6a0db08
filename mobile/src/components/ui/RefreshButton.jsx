import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useRefresh } from "@/hooks/useRefresh";
import { IconButton } from "./IconButton";
import { RefreshCwIcon } from "./icons";

/** The browser's substitute for pull to refresh, for a Header's `right`. */
export function RefreshButton({ query, className }) {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRefresh(query);
  if (Platform.OS !== "web") return null;
  return (
    <IconButton
      variant="header"
      icon={RefreshCwIcon}
      iconSize={19}
      label={t("actions.refresh")}
      isLoading={isRefreshing}
      onPress={refresh}
      className={className}
    />
  );
}
