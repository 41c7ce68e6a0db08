import { memo } from "react";
import { VacancyCard } from "@/components/vacancies/VacancyCard";
import { openScreen } from "@/services/navigation";

/** A VacancyCard that opens Vacancy detail. Memoised, because its list renders on every fetch. */
export const LinkedVacancyCard = memo(function OpenableCard({ vacancy, ...cardProps }) {
  return (
    <VacancyCard
      vacancy={vacancy}
      onPress={() => openScreen("VacancyDetail", { vacancyId: vacancy.id })}
      {...cardProps}
    />
  );
});
