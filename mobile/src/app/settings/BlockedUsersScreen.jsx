import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function BlockedUsersScreen() {
  return (
    <Screen>
      <Header title="BlockedUsers" leading="back" />
    </Screen>
  );
}
