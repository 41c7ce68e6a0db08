import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function NotificationSettingsScreen() {
  return (
    <Screen>
      <Header title="NotificationSettings" leading="back" />
    </Screen>
  );
}
