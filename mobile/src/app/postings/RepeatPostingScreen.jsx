import { useTranslation } from "react-i18next";
import { RepeatForm } from "@/components/postings/RepeatForm";
import { Header } from "@/components/ui/Header";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useOwnPosting } from "@/hooks/useOwnPosting";

export function RepeatPostingScreen({ route }) {
  const { t } = useTranslation();
  const query = useOwnPosting(route.params.vacancyId);
  return (
    <Screen background="card">
      <Header leading="close" title={t("repeat.title")} />
      <QueryView query={query}>{(vacancy) => <RepeatForm vacancy={vacancy} />}</QueryView>
    </Screen>
  );
}
