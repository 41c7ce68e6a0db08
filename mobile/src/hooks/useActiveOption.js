import { useState } from "react";

const STEP_BY_KEY = { ArrowDown: 1, ArrowUp: -1 };

/** Tracks which of a combobox's `options`, each with a `key`, the arrow keys have reached. */
export function useActiveOption(options) {
  const [activeKey, setActiveKey] = useState(null);
  const activeIndex = options.findIndex((option) => option.key === activeKey);

  function moveActiveOption(event) {
    const step = STEP_BY_KEY[event.nativeEvent.key];
    if (!step || options.length === 0) return;
    event.preventDefault();
    const index = Math.max(activeIndex + step, -1) % options.length;
    setActiveKey(options.at(index).key);
  }

  return {
    activeOption: options[activeIndex],
    moveActiveOption,
    clearActiveOption: () => setActiveKey(null),
  };
}
