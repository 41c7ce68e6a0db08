import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function CalendarLinkScreen() {
  return (
    <Screen>
      <Header title="CalendarLink" leading="back" />
    </Screen>
  );
}
