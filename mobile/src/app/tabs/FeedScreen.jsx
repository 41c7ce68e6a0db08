import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function FeedScreen() {
  return (
    <Screen>
      <Header title="Feed" />
    </Screen>
  );
}
