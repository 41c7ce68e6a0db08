import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { api } from "@/services/api";

/**
 * Pages through `GET path?params`, which answers `{ items, nextCursor }`.
 * Returns useInfiniteQuery's result plus `items`, every loaded item in order.
 */
export function usePagedQuery({ path, params, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
