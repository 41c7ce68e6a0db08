import { DEFAULT_FILTERS, DEFAULT_SORT_ORDER } from "@aflos/rules/search-filters";
import { createAccountStore } from "./accountStores";

export const useSearchStore = createAccountStore("search", () => ({
  filters: DEFAULT_FILTERS,
  sort: DEFAULT_SORT_ORDER,
}));

export function changeSearchFilters(changes) {
  useSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function setSearchSort(sort) {
  useSearchStore.setState({ sort });
}
