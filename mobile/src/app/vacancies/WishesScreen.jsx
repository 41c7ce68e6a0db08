import { useTranslation } from "react-i18next";
import { WishesForm } from "@/components/search/WishesForm";
import { Header } from "@/components/ui/Header";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { usePreferences } from "@/hooks/usePreferences";

export function WishesScreen() {
  const { t } = useTranslation();
  const query = usePreferences();
  return (
    <Screen background="card">
      <Header leading="back" title={t("wishes.title")} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(preferences) => <WishesForm preferences={preferences} />}
      </QueryView>
    </Screen>
  );
}
