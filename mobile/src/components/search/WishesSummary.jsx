import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { SlidersHorizontalIcon } from "@/components/ui/icons";
import { useFilterLabels } from "@/hooks/useFilterLabels";
import { ChipRow } from "./ChipRow";

/** `wishes` is undefined while loading. */
export function WishesSummary({ wishes, onEdit }) {
  const { t } = useTranslation();
  const { abbreviateTypes, listWishLimits } = useFilterLabels();
  const labels = wishes
    ? [abbreviateTypes(wishes.types), ...listWishLimits(wishes)]
    : [t("wishes.title")];
  return (
    <View className="-ml-4 -mr-2.5 flex-row items-center">
      <ChipRow className="flex-1">
        {labels.map((label) => (
          <Chip key={label} variant="header" label={label} onPress={onEdit} />
        ))}
      </ChipRow>
      <IconButton
        variant="header"
        icon={SlidersHorizontalIcon}
        label={t("wishes.title")}
        onPress={onEdit}
      />
    </View>
  );
}
