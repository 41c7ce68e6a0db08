import { SECOND_MS } from "@aflos/rules/limits";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { api } from "@/services/api";
import { useDrafts } from "./useDrafts";
import { usePagedQuery } from "./usePagedQuery";

const PAGE_SIZE = 50;
// Fewer postings than this fit one screen.
const MIN_POSTING_COUNT_FOR_FILTER = 6;
const ALERT_COUNT_POLL_INTERVAL_MS = 2 * SECOND_MS;

function getPollInterval({ state }) {
  const postings = state.data?.pages.flatMap((page) => page.items) ?? [];
  const isAlerting = postings.some((posting) => posting.alertedCount === null);
  return isAlerting && state.status === "success" ? ALERT_COUNT_POLL_INTERVAL_MS : false;
}

function usePostings(filters, options) {
  return usePagedQuery({
    queryKey: ["postings", "list", filters],
    path: "/vacancies",
    params: { posted: "me", limit: PAGE_SIZE, ...filters },
    ...options,
  });
}

function toHeadingRow(group, count) {
  return { kind: "heading", id: group, group, count };
}

function toPostingRow(posting) {
  return { kind: "posting", id: `${posting.group}-${posting.id}`, posting };
}

function listDraftRows(drafts) {
  if (drafts.length === 0) return [];
  const draftRows = drafts.map((draft) => ({ kind: "draft", id: draft.id, draft }));
  return [toHeadingRow("draft", drafts.length), ...draftRows];
}

function listUpcomingRows(postings, counts) {
  return postings.flatMap((posting, index) =>
    posting.group === postings[index - 1]?.group
      ? [toPostingRow(posting)]
      : [toHeadingRow(posting.group, counts?.[posting.group]), toPostingRow(posting)],
  );
}

/** Returns the list's rows: drafts, the upcoming postings by status, then the folded past. */
export function useMyPostings() {
  const [isPastShown, setIsPastShown] = useState(false);
  const drafts = useDrafts();
  const upcoming = usePostings({ period: "upcoming" }, { refetchInterval: getPollInterval });
  const past = usePostings({ period: "past" }, { enabled: isPastShown });
  const { data: counts, refetch: refetchCounts } = useQuery({
    queryKey: ["postings", "counts"],
    queryFn: ({ signal }) => api.get("/postings/counts", { signal }),
  });
  const isUpcomingComplete = upcoming.data !== undefined && !upcoming.hasNextPage;
  const hasPastSection = isUpcomingComplete && counts?.past > 0;

  const rows = useMemo(() => {
    const currentRows = [...listDraftRows(drafts), ...listUpcomingRows(upcoming.items, counts)];
    if (!hasPastSection) return currentRows;
    return [
      ...(currentRows.length > 0 ? currentRows : [{ kind: "noUpcoming", id: "noUpcoming" }]),
      { kind: "pastToggle", id: "pastToggle", count: counts.past, isExpanded: isPastShown },
      ...(isPastShown ? past.items.map(toPostingRow) : []),
    ];
  }, [drafts, upcoming.items, past.items, counts, hasPastSection, isPastShown]);

  function refetch() {
    refetchCounts();
    if (isPastShown) past.refetch();
    return upcoming.refetch();
  }

  const lastSectionQuery = hasPastSection && isPastShown ? past : upcoming;
  return {
    rows,
    query: { ...lastSectionQuery, refetch },
    isFilterable: upcoming.items.length >= MIN_POSTING_COUNT_FOR_FILTER,
    togglePast: () => setIsPastShown((isShown) => !isShown),
  };
}

/** The upcoming postings with a response that awaits the client's decision. */
export function useWaitingPostings() {
  return usePostings({ period: "upcoming", responses: "waiting" });
}
