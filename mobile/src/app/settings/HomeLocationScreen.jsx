import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function HomeLocationScreen() {
  return (
    <Screen>
      <Header title="HomeLocation" leading="back" />
    </Screen>
  );
}
