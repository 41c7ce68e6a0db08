import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function ProfileScreen() {
  return (
    <Screen>
      <Header title="Profile" />
    </Screen>
  );
}
