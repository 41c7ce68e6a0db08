import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function VacancyDetailScreen() {
  return (
    <Screen>
      <Header title="VacancyDetail" leading="back" />
    </Screen>
  );
}
