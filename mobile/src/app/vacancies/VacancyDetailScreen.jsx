import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { CalendarXIcon } from "@/components/ui/icons";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { VacancyDetail } from "@/components/vacancyDetail/VacancyDetail";
import { useVacancy } from "@/hooks/useVacancy";

export function VacancyDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useVacancy(route.params.vacancyId);
  const isNotFound = query.error?.status === 404;

  return (
    <Screen>
      {(isNotFound || !query.data) && <Header leading="back" title={t("vacancyDetail.title")} />}
      {isNotFound ? (
        <EmptyState
          icon={CalendarXIcon}
          title={t("errors.vacancy_unavailable")}
          message={t("vacancyDetail.gone")}
          action={{ label: t("vacancyDetail.leave"), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryView query={query}>{(vacancy) => <VacancyDetail vacancy={vacancy} />}</QueryView>
      )}
    </Screen>
  );
}
