import { VACANCY_TYPES } from "./enums.js";
import { DISTANCE_FILTER_RANGE, POSITIONS_RANGE, RATE_FILTER_RANGE } from "./limits.js";

export const SORT_ORDERS = ["soonest", "nearest", "rate", "newest"];
export const DEFAULT_SORT_ORDER = "soonest";

// Sliders and suggestions move in these steps; a typed value may lie between them.
export const DISTANCE_STEP_KM = 5;
export const RATE_STEP_EUROS = 5;

/** The widest search that the app can express. */
export const DEFAULT_FILTERS = {
  types: [],
  maxDistanceKm: DISTANCE_FILTER_RANGE.max,
  minRate: RATE_FILTER_RANGE.min,
  dateFrom: null,
  dateUntil: null,
  minPositions: POSITIONS_RANGE.min,
};

/** Returns the five filters that wishes hold; dateUntil is a search filter only. */
export function pickWishes({ types, maxDistanceKm, minRate, dateFrom, minPositions }) {
  return { types, maxDistanceKm, minRate, dateFrom, minPositions };
}

/** Returns the names of the filters that are narrower than DEFAULT_FILTERS. */
export function listActiveFilters(filters) {
  return Object.keys(DEFAULT_FILTERS).filter((name) => {
    const value = filters[name] ?? DEFAULT_FILTERS[name];
    return name === "types" ? value.length > 0 : value !== DEFAULT_FILTERS[name];
  });
}

export function hasOrderedDates({ dateFrom, dateUntil }) {
  return !dateFrom || !dateUntil || dateFrom <= dateUntil;
}

/** Adds or removes `toggledType`, keeping the order of VACANCY_TYPES. */
export function toggleType(types, toggledType) {
  return VACANCY_TYPES.filter((type) =>
    type === toggledType ? !types.includes(type) : types.includes(type),
  );
}
