import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function ChangePasswordScreen() {
  return (
    <Screen>
      <Header title="ChangePassword" leading="back" />
    </Screen>
  );
}
