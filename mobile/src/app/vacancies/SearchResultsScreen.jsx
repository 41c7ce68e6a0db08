import { useTranslation } from "react-i18next";
import { ActiveFilterChips } from "@/components/search/ActiveFilterChips";
import { ResultList } from "@/components/search/ResultList";
import { SortBar } from "@/components/search/SortBar";
import { Header } from "@/components/ui/Header";
import { RefreshButton } from "@/components/ui/RefreshButton";
import { Screen } from "@/components/ui/Screen";
import { changeSearchFilters, setSearchSort } from "@/contexts/searchStore";
import { useSearchResults } from "@/hooks/useSearch";

export function SearchResultsScreen() {
  const { t } = useTranslation();
  const { query, total, filters, sort, sortOrders } = useSearchResults();
  return (
    <Screen>
      <Header
        leading="back"
        title={total ? t("results.count", { count: total }) : t("results.title")}
        right={<RefreshButton query={query} className="-mr-2.5" />}
      >
        <ActiveFilterChips filters={filters} onChange={changeSearchFilters} />
      </Header>
      {total !== 0 && <SortBar sortOrders={sortOrders} sort={sort} onChange={setSearchSort} />}
      <ResultList
        query={query}
        filters={filters}
        sort={sort}
        onChangeFilters={changeSearchFilters}
      />
    </Screen>
  );
}
