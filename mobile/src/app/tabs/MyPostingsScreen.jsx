import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function MyPostingsScreen() {
  return (
    <Screen>
      <Header title="MyPostings" />
    </Screen>
  );
}
