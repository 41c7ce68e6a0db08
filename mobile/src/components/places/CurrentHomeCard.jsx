import { getTownName } from "@aflos/rules/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconDisc } from "@/components/ui/IconDisc";
import { HouseIcon, TrashIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";

function describeHome(home, t) {
  if (!home)
    return { title: t("homeLocation.notSet"), description: t("homeLocation.notSetEffect") };
  // The API accepts coordinates without a text.
  const text = home.text || t("homeLocation.unnamed");
  const title = getTownName(text);
  return { title, description: text === title ? t("homeLocation.current") : text };
}

/** `home` is `{ text }`, or null when none is set. */
export function CurrentHomeCard({ home, onRemove }) {
  const { t } = useTranslation();
  const { title, description } = describeHome(home, t);
  return (
    <Card className="flex-row items-center gap-3">
      <IconDisc icon={HouseIcon} tint={home ? "green" : "grey"} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{description}</Text>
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
