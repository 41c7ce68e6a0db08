import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "@/hooks/useIsOnline";
import { Icon } from "./Icon";
import { WifiOffIcon } from "./icons";
import { Text } from "./Text";

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-amber px-4 py-2"
    >
      <Icon icon={WifiOffIcon} size={16} color="onAmber" />
      <Text variant="detail" weight="bold" color="onAmber">
        {t("states.offline")}
      </Text>
      <Text variant="detail" color="onAmber" className="flex-1">
        {t("states.offlineDetail")}
      </Text>
    </View>
  );
}
