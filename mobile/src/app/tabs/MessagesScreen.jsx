import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function MessagesScreen() {
  return (
    <Screen>
      <Header title="Messages" />
    </Screen>
  );
}
