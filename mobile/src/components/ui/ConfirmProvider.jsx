import { useCallback, useRef, useState } from "react";
import { ConfirmContext } from "@/contexts/ConfirmContext";
import { ConfirmDialog } from "./ConfirmDialog";

export function ConfirmProvider({ children }) {
  const [options, setOptions] = useState(null);
  const resolveOutcome = useRef(null);

  const confirm = useCallback(async (newOptions) => {
    // A double tap keeps the first dialog: iOS cannot replace a modal that is still fading in.
    if (resolveOutcome.current) return false;
    setOptions(newOptions);
    return new Promise((resolve) => {
      resolveOutcome.current = resolve;
    });
  }, []);

  function settleOutcome(isConfirmed) {
    setOptions(null);
    resolveOutcome.current?.(isConfirmed);
    resolveOutcome.current = null;
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onSettle={settleOutcome} />}
    </ConfirmContext>
  );
}
