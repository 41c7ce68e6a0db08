import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { receiveOwnReadMark } from "@/contexts/messageEvents";
import { api } from "@/services/api";
import { useIsOnline } from "./useIsOnline";
import { useIsScreenVisible } from "./useVisibility";

const MAX_RETRY_COUNT = 3;

/**
 * Returns a function that takes the seq of the last message in view. While `isEnabled` and the
 * screen is in the foreground, the messages up to it are marked as read.
 */
export function useReadMarks({ id, readSeq }, isEnabled) {
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const [viewedSeq, setViewedSeq] = useState(0);
  const { mutate: markRead } = useMutation({
    scope: { id: `read-${id}` },
    mutationFn: (seq) => api.post(`/conversations/${id}/read`, { seq }),
    retry: (failureCount, error) => error.status >= 500 && failureCount < MAX_RETRY_COUNT,
    onSuccess: (readState) =>
      receiveOwnReadMark(queryClient, { conversationId: id, seq: readState.readSeq }),
  });

  const shouldMark = isEnabled && isVisible && isOnline && viewedSeq > readSeq;
  useEffect(() => {
    if (shouldMark) markRead(viewedSeq);
  }, [shouldMark, viewedSeq, markRead]);

  return setViewedSeq;
}
