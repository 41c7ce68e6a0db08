import { MINUTE_MS } from "@aflos/rules/limits";
import { useEffect } from "react";
import { markFeedSeenThrough, startFeedVisit, useFeedVisitStore } from "@/contexts/feedVisitStore";
import { useIsForeground, useIsScreenVisible } from "./useVisibility";

// A look at another app, such as the calendar, does not end a visit.
const VISIT_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Records that `vacancies` (newest first; undefined while loading) were seen, and returns a
 * function that tells whether a vacancy is new since the previous visit.
 */
export function useFeedVisit(vacancies) {
  const newAfter = useFeedVisitStore((visit) => visit.newAfter);
  const isForeground = useIsForeground();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isForeground) return undefined;
    const leftAt = Date.now();
    return () => {
      if (Date.now() - leftAt >= VISIT_TIMEOUT_MS) startFeedVisit();
    };
  }, [isForeground]);

  useEffect(() => {
    if (!isVisible || !vacancies) return;
    markFeedSeenThrough(vacancies.length > 0 ? Date.parse(vacancies[0].createdAt) : 0);
  }, [isVisible, vacancies]);

  return (vacancy) => newAfter !== null && Date.parse(vacancy.createdAt) > newAfter;
}
