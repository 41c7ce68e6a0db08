import { SECOND_MS } from "@aflos/rules/limits";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormatsContext } from "@/contexts/FormatsContext";
import { createFormats } from "@/utils/formats";

const TICK_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the time, updated while the app is in the foreground and on its return. */
function useClock() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateClock = () => focusManager.isFocused() && setNow(new Date());
    const timer = setInterval(updateClock, TICK_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(updateClock);
    return () => {
      clearInterval(timer);
      unsubscribeFromFocus();
    };
  }, []);
  return now;
}

export function FormatsProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const now = useClock();
  const formats = useMemo(() => createFormats({ t, language, now }), [t, language, now]);
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}
