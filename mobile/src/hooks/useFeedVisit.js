import { MINUTE_MS } from "@aflos/rules/limits";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { markFeedSeenThrough, startFeedVisit, useFeedVisitStore } from "@/contexts/feedVisitStore";
import { useIsForeground } from "./useVisibility";

// A short switch to another app, such as the calendar, does not end a visit.
const VISIT_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Records that `vacancies` (newest first; undefined while loading) were seen, and returns a
 * function that tells whether a vacancy is new since the previous visit.
 */
export function useFeedVisit(vacancies) {
  const newAfter = useFeedVisitStore((visit) => visit.newAfter);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) return undefined;
    const leftAt = Date.now();
    return () => {
      if (Date.now() - leftAt >= VISIT_TIMEOUT_MS) startFeedVisit();
    };
  }, [isForeground]);

  // Not useIsScreenVisible, which would render the list again each time a card is opened.
  useFocusEffect(
    useCallback(() => {
      if (!isForeground || !vacancies) return;
      markFeedSeenThrough(vacancies.length > 0 ? Date.parse(vacancies[0].createdAt) : 0);
    }, [isForeground, vacancies]),
  );

  return (vacancy) => newAfter !== null && Date.parse(vacancy.createdAt) > newAfter;
}
