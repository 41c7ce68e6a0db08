import { useCallback, useEffect, useRef, useState } from "react";
import { useDebouncedValue } from "./useDebouncedValue";

const END_TOLERANCE = 48;
// For 100 ms after its initial scroll, FlashList does not compensate for rows that are prepended.
const SETTLE_DELAY_MS = 200;

/**
 * Keeps a FlashList of `rows` at its end while the user has not scrolled up: through new messages,
 * a growing composer and the keyboard. Sending a message returns to the end.
 */
export function useThreadScroll(rows, { startsAtEnd, onStartReached }) {
  const listRef = useRef(null);
  const position = useRef({ isFollowing: startsAtEnd, offset: 0 });
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isLoaded, setIsLoaded] = useState(false);
  const isSettled = useDebouncedValue(isLoaded, SETTLE_DELAY_MS);

  const followEnd = useCallback(() => {
    if (position.current.isFollowing)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  const scrollToEnd = useCallback(() => {
    position.current.isFollowing = true;
    followEnd();
  }, [followEnd]);

  function updatePosition({ offset, contentHeight, viewportHeight }) {
    const isNearEnd = contentHeight - viewportHeight - offset <= END_TOLERANCE;
    // Content that grows also increases the distance, so only an upward move stops following.
    const isFollowing =
      isNearEnd || (position.current.isFollowing && offset >= position.current.offset);
    position.current = { isFollowing, offset };
    setIsAtEnd(isFollowing);
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    updatePosition({
      offset: contentOffset.y,
      contentHeight: contentSize.height,
      viewportHeight: layoutMeasurement.height,
    });
  }

  function handleLoad() {
    const list = listRef.current;
    if (!list) return;
    const contentHeight = list.getChildContainerDimensions().height;
    const viewportHeight = list.getWindowSize().height;
    updatePosition({ offset: position.current.offset, contentHeight, viewportHeight });
    setIsLoaded(true);
    if (contentHeight > viewportHeight) return;

    // Content that fits sends no scroll event, so FlashList keeps the offset that it estimated
    // for the initial row and reports no row as viewable.
    list.scrollToIndex({ index: 0 });
  }

  const sendingRowKey = rows.findLast((row) => row.delivery === "sending")?.key;
  useEffect(() => {
    if (sendingRowKey) scrollToEnd();
  }, [sendingRowKey, scrollToEnd]);

  return {
    isAtEnd,
    scrollToEnd,
    scrollProps: {
      ref: listRef,
      onLoad: handleLoad,
      onStartReached: isSettled ? onStartReached : undefined,
      onScroll: handleScroll,
      onLayout: followEnd,
      onContentSizeChange: followEnd,
    },
  };
}
