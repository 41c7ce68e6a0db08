import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { UnblockButton } from "./UnblockButton";

export function BlockedUserRow({ block }) {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const name = block.name ?? t("user.deleted");
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 bg-card px-4 py-3">
      <Avatar name={block.name} />
      <View className="shrink grow basis-[150px]">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail">{t("blocks.since", { day: formatDay(block.createdAt) })}</Text>
      </View>
      <UnblockButton key={block.userId} user={{ id: block.userId, name }} size="small" />
    </View>
  );
}
