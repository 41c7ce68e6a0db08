import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function WishesScreen() {
  return (
    <Screen>
      <Header title="Wishes" leading="back" />
    </Screen>
  );
}
