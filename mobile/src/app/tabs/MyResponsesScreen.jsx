import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function MyResponsesScreen() {
  return (
    <Screen>
      <Header title="MyResponses" />
    </Screen>
  );
}
