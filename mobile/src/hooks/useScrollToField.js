import { useRef } from "react";

/** Attach `scrollRef` to the scroll view, `contentRef` to its content and `registerRow` to rows. */
export function useScrollToField() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const rowByFieldName = useRef({});

  function registerRow(...fieldNames) {
    return (row) => {
      for (const fieldName of fieldNames) rowByFieldName.current[fieldName] = row;
    };
  }

  function scrollToField(fieldName) {
    rowByFieldName.current[fieldName]?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top }),
    );
  }

  return { scrollRef, contentRef, registerRow, scrollToField };
}
