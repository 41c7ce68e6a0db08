import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Segments } from "@/components/ui/Segments";
import { ChipRow } from "./ChipRow";

export function SortBar({ sortOrders, sort, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="border-b border-hairline bg-card py-2.5">
      <ChipRow>
        <Segments
          label={t("sortOrders.label")}
          options={sortOrders.map((value) => ({ value, label: t(`sortOrders.${value}`) }))}
          value={sort}
          onChange={onChange}
          className="grow"
        />
      </ChipRow>
    </View>
  );
}
