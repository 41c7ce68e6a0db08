import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Text } from "@/components/ui/Text";
import { useWishesForm } from "@/hooks/useWishesForm";
import { FilterFields } from "./FilterFields";
import { SuggestionChips } from "./Suggestions";

export function WishesForm({ preferences }) {
  const { t } = useTranslation();
  const { form, saveAndLeave, isSaving } = useWishesForm(preferences);
  const total = form.counts?.total;

  const footer = (
    <>
      {total === 0 && (
        <SuggestionChips filters={form.countedFilters} onSelect={form.changeFilters} />
      )}
      {total !== undefined && (
        <Text variant="detail" aria-live="polite" className="text-center">
          {t("wishes.matchCount", { count: total })}
        </Text>
      )}
      <Button
        label={t("wishes.save")}
        disabled={!form.isValid}
        isLoading={isSaving}
        onPress={saveAndLeave}
      />
    </>
  );

  return (
    <FormScrollView footer={footer}>
      <Text variant="secondary">{t("wishes.introduction")}</Text>
      <FilterFields form={form} />
    </FormScrollView>
  );
}
