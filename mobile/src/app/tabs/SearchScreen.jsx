import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function SearchScreen() {
  return (
    <Screen>
      <Header title="Search" />
    </Screen>
  );
}
