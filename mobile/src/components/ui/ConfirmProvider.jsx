import { useCallback, useRef, useState } from "react";
import { ConfirmContext } from "@/contexts/ConfirmContext";
import { ConfirmDialog } from "./ConfirmDialog";

export function ConfirmProvider({ children }) {
  const [options, setOptions] = useState(null);
  const [dialogCount, setDialogCount] = useState(0);
  const resolveOutcome = useRef(null);

  const confirm = useCallback((newOptions) => {
    // A double tap asks twice; the first question then counts as cancelled.
    resolveOutcome.current?.(false);
    setOptions(newOptions);
    setDialogCount((count) => count + 1);
    return new Promise((resolve) => {
      resolveOutcome.current = resolve;
    });
  }, []);

  function settle(isConfirmed) {
    setOptions(null);
    resolveOutcome.current(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog key={dialogCount} {...options} onSettle={settle} />}
    </ConfirmContext>
  );
}
