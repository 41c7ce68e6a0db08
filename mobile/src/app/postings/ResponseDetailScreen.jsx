import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function ResponseDetailScreen() {
  return (
    <Screen>
      <Header title="ResponseDetail" leading="back" />
    </Screen>
  );
}
