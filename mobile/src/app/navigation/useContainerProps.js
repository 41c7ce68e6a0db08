import { DefaultTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { useColors } from "@/hooks/useColors";

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Aflos` : "Aflos"),
};

/** Returns the props that the signed-in and signed-out NavigationContainer share. */
export function useContainerProps() {
  const colors = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }),
    [colors],
  );
  return { theme, documentTitle: DOCUMENT_TITLE };
}
