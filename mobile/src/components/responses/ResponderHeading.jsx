import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";

export function ResponderHeading({ response: { displayName, createdAt } }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormats();
  return (
    <View className="flex-row items-center gap-3.5 pb-2">
      <Avatar name={displayName} size={52} />
      <View className="flex-1">
        <Text variant="figure" color="onHeader">
          {displayName ?? t("user.deleted")}
        </Text>
        <Text variant="secondary" color="onHeaderMuted">
          {t("responseDetail.respondedAt", { time: formatTimeAgo(createdAt) })}
        </Text>
      </View>
    </View>
  );
}
