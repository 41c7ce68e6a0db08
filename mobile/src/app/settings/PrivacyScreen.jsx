import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function PrivacyScreen() {
  return (
    <Screen>
      <Header title="Privacy" leading="back" />
    </Screen>
  );
}
