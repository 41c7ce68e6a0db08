import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function RepeatPostingScreen() {
  return (
    <Screen>
      <Header title="RepeatPosting" leading="back" />
    </Screen>
  );
}
