import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function LanguageScreen() {
  return (
    <Screen>
      <Header title="Language" leading="back" />
    </Screen>
  );
}
