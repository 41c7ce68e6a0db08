import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function DeleteAccountScreen() {
  return (
    <Screen>
      <Header title="DeleteAccount" leading="back" />
    </Screen>
  );
}
