import { SECOND_MS } from "@aflos/rules/limits";
import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { useNetInfo } from "@react-native-community/netinfo";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { receiveMessage, receiveReadMark } from "@/contexts/messageEvents";
import { useSessionStore } from "@/contexts/sessionStore";
import { openLiveConnection } from "@/services/live";
import { BADGES_KEY, BLOCKS_KEY, CONVERSATION_KEYS } from "@/services/messageKeys";
import { refreshQueries } from "@/services/refreshQueries";
import { createThrottle } from "@/utils/createThrottle";
import { ACCOUNT_QUERY_KEY } from "./useAccount";
import { FEED_QUERY_KEY } from "./useFeed";
import { useIsOnline } from "./useIsOnline";
import { useIsForeground } from "./useVisibility";

// Wide wishes match nearly every posting, so announcements share a refetch of the feed.
const FEED_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

const SEARCH_KEY = ["vacancies", "search"];
const VACANCY_DETAILS_KEY = ["vacancies", "detail"];
const RESPONSE_KEYS = [["responses"], ["postings"], BADGES_KEY];
const RESYNC_KEYS = [...RESPONSE_KEYS, CONVERSATION_KEYS.all, VACANCY_DETAILS_KEY, BLOCKS_KEY];

function startLiveUpdates(queryClient, token) {
  const refresh = (...keys) => keys.forEach((key) => refreshQueries(queryClient, key));
  const feedRefresh = createThrottle(() => refresh(FEED_QUERY_KEY), FEED_REFRESH_INTERVAL_MS);
  const resyncQueries = () => refresh(...RESYNC_KEYS, FEED_QUERY_KEY);

  const closeConnection = openLiveConnection({
    token,
    onConnect: resyncQueries,
    // That request's 401 ends the session.
    onTokenRefused: () => refresh(ACCOUNT_QUERY_KEY),
    eventHandlers: {
      [LIVE_EVENTS.messageCreated]: (message) => receiveMessage(queryClient, message),
      [LIVE_EVENTS.conversationRead]: (mark) => receiveReadMark(queryClient, mark),
      [LIVE_EVENTS.vacanciesChanged]: ({ vacancyIds }) =>
        refresh(
          ...RESPONSE_KEYS,
          ...vacancyIds.map((vacancyId) => [...VACANCY_DETAILS_KEY, vacancyId]),
          CONVERSATION_KEYS.inbox,
          CONVERSATION_KEYS.details,
          // A booking fills its vacancy, and changes the overlap flag of others.
          FEED_QUERY_KEY,
          SEARCH_KEY,
        ),
      [LIVE_EVENTS.vacanciesOpened]: feedRefresh.request,
      [LIVE_EVENTS.blocksChanged]: resyncQueries,
      [LIVE_EVENTS.resyncRequired]: resyncQueries,
    },
  });

  return () => {
    feedRefresh.cancel();
    closeConnection();
  };
}

/** Keeps the cache current while the app is in the foreground, and resyncs on each connect. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const token = useSessionStore((session) => session.token);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  // After a switch between wifi and mobile data, the old socket is dead but takes 45 s to notice.
  const isCellular = useNetInfo().type === "cellular";

  useEffect(() => {
    if (token && isForeground && isOnline) return startLiveUpdates(queryClient, token);
  }, [queryClient, token, isForeground, isOnline, isCellular]);
}
