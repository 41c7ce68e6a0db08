import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function EditPostingScreen() {
  return (
    <Screen>
      <Header title="EditPosting" leading="back" />
    </Screen>
  );
}
