import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/Button";
import { BellPlusIcon } from "@/components/ui/icons";
import { useConfirm } from "@/hooks/useConfirm";
import { useFilterLabels } from "@/hooks/useFilterLabels";
import { useSaveWishes } from "@/hooks/useSaveWishes";
import { SuggestionChips } from "./Suggestions";

function ShowResultsButton({ total, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showResults() {
    Keyboard.dismiss();
    navigation.navigate("SearchResults");
  }

  return (
    <Button
      label={total === undefined ? t("search.show") : t("search.showCount", { count: total })}
      variant={total === 0 ? "secondary" : "primary"}
      disabled={disabled}
      onPress={showResults}
    />
  );
}

function SaveAsWishesButton({ filters, disabled }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { saveWishes } = useSaveWishes();
  const { describeTypes, listWishLimits } = useFilterLabels();

  function confirmSave() {
    const summary = [describeTypes(filters.types), ...listWishLimits(filters)].join(" · ");
    const effect = t(filters.dateUntil ? "search.saveEffectWithoutUntil" : "search.saveEffect");
    confirm({
      title: t("search.saveTitle"),
      message: `${summary}\n\n${effect}`,
      confirmLabel: t("wishes.save"),
      action: () => saveWishes(filters),
    });
  }

  return (
    <Button
      variant="ghost"
      size="small"
      icon={BellPlusIcon}
      label={t("search.saveAsWishes")}
      disabled={disabled}
      onPress={confirmSave}
      className="-my-1.5"
    />
  );
}

export function SearchActions({ form }) {
  const total = form.isValid ? form.counts?.total : undefined;
  return (
    <>
      {total === 0 && (
        <SuggestionChips filters={form.countedFilters} onSelect={form.changeFilters} />
      )}
      <ShowResultsButton total={total} disabled={!form.isValid} />
      <SaveAsWishesButton filters={form.filters} disabled={!form.isValid} />
    </>
  );
}
