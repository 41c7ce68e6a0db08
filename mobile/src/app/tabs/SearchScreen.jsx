import { DEFAULT_FILTERS } from "@aflos/rules/search-filters";
import { useTranslation } from "react-i18next";
import { FilterFields } from "@/components/search/FilterFields";
import { SearchActions } from "@/components/search/SearchActions";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { changeSearchFilters, useSearchStore } from "@/contexts/searchStore";
import { useFilterForm } from "@/hooks/useFilterForm";

export function SearchScreen() {
  const { t } = useTranslation();
  const filters = useSearchStore((search) => search.filters);
  const form = useFilterForm(filters, changeSearchFilters);
  return (
    <Screen background="card">
      <Header
        title={t("tabs.Search")}
        right={
          <Button
            variant="header"
            size="small"
            label={t("search.reset")}
            onPress={() => form.changeFilters(DEFAULT_FILTERS)}
            className="-mr-3"
          />
        }
      />
      <FormScrollView footer={<SearchActions form={form} />}>
        <FilterFields form={form} hasDateUntil />
      </FormScrollView>
    </Screen>
  );
}
