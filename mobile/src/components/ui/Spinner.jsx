import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColors } from "@/hooks/useColors";

export function Spinner({ color = "muted", ...props }) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t("states.loading")} color={colors[color]} {...props} />;
}
