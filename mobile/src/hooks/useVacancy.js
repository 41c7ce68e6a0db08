import { SECOND_MS } from "@aflos/rules/limits";
import { useIsRestoring, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { api } from "@/services/api";

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const REVISION_FIELDS = ["version", "status", "positionsFilled"];

const LIST_SOURCES = [
  { queryKey: ["vacancies"], toVacancy: (item) => item },
  { queryKey: ["postings"], toVacancy: (item) => item },
  {
    queryKey: ["responses", "own"],
    toVacancy: ({ vacancy, ...response }) => ({ ...vacancy, response }),
  },
];

function listCachedCopies(queryClient, vacancyId) {
  return LIST_SOURCES.flatMap(({ queryKey, toVacancy }) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey })
      .flatMap(({ state }) => {
        const items = state.data?.pages?.flatMap((page) => page.items) ?? [];
        const data = items.map(toVacancy).find(({ id }) => id === vacancyId);
        return data ? [{ data, dataUpdatedAt: state.dataUpdatedAt }] : [];
      }),
  );
}

function mergeCopies(copies) {
  const oldestFirst = copies
    .filter((copy) => copy.data)
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt);
  if (oldestFirst.length === 0) return undefined;
  return Object.assign({}, ...oldestFirst.map((copy) => copy.data));
}

function hasChangedSince(copy, { data, dataUpdatedAt, error }) {
  if (error?.status === 404) return true;
  const isNewer = dataUpdatedAt > copy.dataUpdatedAt;
  return isNewer && REVISION_FIELDS.some((field) => data[field] !== copy.data[field]);
}

function invalidateVacancyLists(queryClient) {
  queryClient.invalidateQueries({
    queryKey: ["vacancies"],
    predicate: ({ queryKey }) => queryKey[1] !== "detail",
  });
}

export function getVacancyQueryKey(vacancyId) {
  return ["vacancies", "detail", vacancyId];
}

function getQueryOptions(vacancyId) {
  return {
    queryKey: getVacancyQueryKey(vacancyId),
    queryFn: ({ signal }) => api.get(`/vacancies/${vacancyId}`, { signal }),
  };
}

/** Keeps useVacancy current for a locum who has not responded, and so gets no live events. */
export function useVacancyPolling(vacancyId) {
  useQuery({ ...getQueryOptions(vacancyId), refetchInterval: POLL_INTERVAL_MS });
}

/**
 * Until the fetch resolves, `data` comes from cached lists, so a vacancy opens at once and offline.
 * The fields that only vacancyDetailSchema has are undefined in such a copy.
 */
export function useVacancy(vacancyId) {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const query = useQuery(getQueryOptions(vacancyId));
  const cachedCopies = useMemo(
    () => (isRestoring ? [] : listCachedCopies(queryClient, vacancyId)),
    [isRestoring, queryClient, vacancyId],
  );
  const { data, dataUpdatedAt } = query;
  const mergedData = useMemo(
    () => mergeCopies([...cachedCopies, { data, dataUpdatedAt }]),
    [cachedCopies, data, dataUpdatedAt],
  );

  // Otherwise Back would return to a card that contradicts the vacancy's own screen.
  const areListsStale = cachedCopies.some((copy) => hasChangedSince(copy, query));
  useEffect(() => {
    if (areListsStale) invalidateVacancyLists(queryClient);
  }, [areListsStale, queryClient]);

  return { ...query, data: mergedData };
}
