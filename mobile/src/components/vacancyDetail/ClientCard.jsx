import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhoneRow } from "@/components/responses/PhoneRow";
import { Avatar } from "@/components/ui/Avatar";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";

export function ClientCard({ vacancy: { practiceName, clientName, clientPhone, createdAt } }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormats();
  return (
    <SettingsGroup>
      <View className="flex-row items-center gap-3 py-3">
        <Avatar name={practiceName} />
        <View className="flex-1">
          <Text variant="label" weight="bold">
            {practiceName ?? t("user.deleted")}
          </Text>
          <Text variant="detail">
            {t(clientName ? "vacancyDetail.postedBy" : "vacancyDetail.posted", {
              time: formatTimeAgo(createdAt),
              name: clientName,
            })}
          </Text>
        </View>
      </View>
      {clientPhone ? <PhoneRow phone={clientPhone} /> : null}
    </SettingsGroup>
  );
}
