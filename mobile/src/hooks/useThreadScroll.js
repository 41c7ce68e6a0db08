import { useCallback, useEffect, useRef, useState } from "react";

const END_TOLERANCE = 48;

/**
 * Keeps a FlashList of `rows` at its end while the user has not scrolled up: through new messages,
 * a growing composer and the keyboard. Sending a message returns to the end.
 */
export function useThreadScroll(rows, { startsAtEnd }) {
  const listRef = useRef(null);
  const position = useRef({ isFollowing: startsAtEnd, offset: 0 });
  const [isAtEnd, setIsAtEnd] = useState(true);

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

  // A list that opens at offset 0 sends no scroll event.
  function handleLoad() {
    const list = listRef.current;
    if (!list) return;
    updatePosition({
      offset: position.current.offset,
      contentHeight: list.getChildContainerDimensions().height,
      viewportHeight: list.getWindowSize().height,
    });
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
      onScroll: handleScroll,
      onLayout: followEnd,
      onContentSizeChange: followEnd,
    },
  };
}
