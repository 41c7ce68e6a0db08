import { useRoute } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { TriangleAlertIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/Screen";
import { STACK_ROUTES } from "@/services/routes";

export function CrashScreen({ header, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      {header}
      <EmptyState
        icon={TriangleAlertIcon}
        tint="red"
        title={t("states.crashTitle")}
        message={t("states.crashMessage")}
        action={{ label: t("actions.retry"), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Replaces one signed-in screen, so that Back and the tabs keep working. */
export function RouteCrashScreen({ onRetry }) {
  const queryClient = useQueryClient();
  const route = useRoute();

  function retryWithFreshData() {
    // The crashed screen's queries are inactive now, and their data may be the cause.
    queryClient.removeQueries({ type: "inactive" });
    onRetry();
  }

  const header = <Header title="Aflos" leading={route.name in STACK_ROUTES ? "back" : undefined} />;
  return <CrashScreen header={header} onRetry={retryWithFreshData} />;
}
