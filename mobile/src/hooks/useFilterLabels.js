import { listActiveFilters } from "@aflos/rules/search-filters";
import { useTranslation } from "react-i18next";
import { useFormats } from "./useFormats";
import { useHasHome } from "./useHasHome";

/** Formats filter labels. A limit is any filter other than the types. */
export function useFilterLabels() {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDistance, formatEuros } = useFormats();
  const hasHome = useHasHome();

  /** "Evening, Night", or "All types" */
  function describeTypes(types) {
    return types.map((type) => t(`shiftType.${type}`)).join(", ") || t("filters.allTypes");
  }

  const formatByFilter = {
    types: describeTypes,
    maxDistanceKm: formatDistance,
    minRate: formatEuros,
    dateFrom: formatCalendarDate,
    dateUntil: formatCalendarDate,
    minPositions: (count) => t("filters.positionCount", { count }),
  };

  function describeLimits(filters, names) {
    return names
      .filter((name) => name !== "types" && (hasHome || name !== "maxDistanceKm"))
      .map((name) => ({
        name,
        label: t(`filterChips.${name}`, { value: formatByFilter[name](filters[name]) }),
      }));
  }

  return {
    describeTypes,

    /** "Evening +2" */
    abbreviateTypes(types) {
      const firstType = describeTypes(types.slice(0, 1));
      return types.length > 1 ? `${firstType} +${types.length - 1}` : firstType;
    },

    /** Returns `{ name, label }` for each limit that can be removed. */
    listActiveLimits: (filters) => describeLimits(filters, listActiveFilters(filters)),

    /** Returns labels, with the distance even at its maximum. */
    listWishLimits(filters) {
      const names = new Set(["maxDistanceKm", ...listActiveFilters(filters)]);
      names.delete("dateUntil");
      return describeLimits(filters, [...names]).map((limit) => limit.label);
    },

    /** "3 within 45 km" */
    describeSuggestion({ filter, changes, count }, filters) {
      const addedTypes = changes.types?.filter((type) => !filters.types.includes(type));
      const value = formatByFilter[filter]?.(filter === "types" ? addedTypes : changes[filter]);
      return t(`suggestions.${filter}`, { resultCount: count, value });
    },
  };
}
