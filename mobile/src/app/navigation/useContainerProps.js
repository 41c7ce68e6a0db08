import { DefaultTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { useColors } from "@/hooks/useColors";

// useBrowserTitle sets it.
const DOCUMENT_TITLE = { enabled: false };

/** Returns the props that the signed-in and signed-out NavigationContainer share. */
export function useContainerProps() {
  const colors = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }),
    [colors],
  );
  return { theme, documentTitle: DOCUMENT_TITLE };
}
