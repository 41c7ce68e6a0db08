import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function SearchResultsScreen() {
  return (
    <Screen>
      <Header title="SearchResults" leading="back" />
    </Screen>
  );
}
