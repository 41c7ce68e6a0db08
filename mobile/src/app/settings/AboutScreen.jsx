import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function AboutScreen() {
  return (
    <Screen>
      <Header title="About" leading="back" />
    </Screen>
  );
}
