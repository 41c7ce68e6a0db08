import { RESPONSE_MOVES } from "@aflos/rules/response-moves";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { api } from "@/services/api";
import { invalidatePostingQueries } from "@/services/postings";
import { getVacancyQueryKey } from "./useVacancy";
import { useIsScreenVisible } from "./useVisibility";

function sendMove({ move, responseId, reason, version }) {
  const path = `/responses/${responseId}`;
  if (move === "release") return api.post(`${path}/release`, { reason });
  if (move === "confirm") return api.post(`${path}/confirm`, { version });
  return api.patch(path, { status: RESPONSE_MOVES[move].to, reason });
}

/** Writes `response` to the cache, in case the refetch after it is slow or fails. */
function updateCachedResponse(queryClient, response) {
  const mergeItem = (item) => (item.id === response.id ? { ...item, ...response } : item);
  const mergePage = (page) => ({ ...page, items: page.items.map(mergeItem) });
  const updateQueries = (queryKey, update) => {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      // The rest of the data is no fresher than before, which matters to useVacancy.
      const { data, dataUpdatedAt: updatedAt } = query.state;
      if (data) queryClient.setQueryData(query.queryKey, update(data), { updatedAt });
    }
  };

  updateQueries(getVacancyQueryKey(response.vacancyId), (vacancy) => ({
    ...vacancy,
    response: vacancy.response && mergeItem(vacancy.response),
  }));
  updateQueries(["responses"], (data) =>
    data.pages ? { ...data, pages: data.pages.map(mergePage) } : mergeItem(data),
  );
}

/** A mutation of `{ move, responseId, reason?, version? }`, without a dialog or toast. */
export function useMoveMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendMove,
    onSuccess: (response) => updateCachedResponse(queryClient, response),
    // A refusal usually means that the cached state is stale.
    onSettled: () => invalidatePostingQueries(queryClient),
  });
}

/** Marks `response` viewed once it is on screen. A failure is retried after the next visit. */
export function useMarkViewed(response) {
  const { mutate } = useMoveMutation();
  const isDue = useIsScreenVisible() && response.status === "sent";
  useEffect(() => {
    if (isDue) mutate({ move: "view", responseId: response.id });
  }, [isDue, mutate, response.id]);
}
