import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconDisc } from "@/components/ui/IconDisc";
import { HouseIcon, TrashIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";

/** `home` is `{ text }`, or null when none is set. A home set through the API may lack its text. */
export function CurrentHomeCard({ home, onRemove }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3">
      <IconDisc icon={HouseIcon} tint={home ? "green" : "grey"} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">
          {home ? home.text || t("homeLocation.unnamed") : t("homeLocation.notSet")}
        </Text>
        <Text variant="secondary">
          {t(home ? "homeLocation.effect" : "homeLocation.notSetEffect")}
        </Text>
      </View>
      {home && (
        <IconButton
          variant="subtle"
          icon={TrashIcon}
          iconSize={20}
          label={t("homeLocation.remove")}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
