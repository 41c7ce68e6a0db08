import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function ConversationScreen() {
  return (
    <Screen>
      <Header title="Conversation" leading="back" />
    </Screen>
  );
}
