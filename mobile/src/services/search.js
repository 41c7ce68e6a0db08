import { api } from "./api";

export function toFilterParams(filters) {
  return { ...filters, types: filters.types.join(",") || undefined };
}

export function fetchCounts(filters, signal) {
  return api.get("/vacancies/counts", { params: toFilterParams(filters), signal });
}

export async function fetchSuggestions(filters, signal) {
  const page = await api.get("/vacancies/suggestions", { params: toFilterParams(filters), signal });
  return page.items;
}
