import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function PostShiftScreen() {
  return (
    <Screen>
      <Header title="PostShift" leading="back" />
    </Screen>
  );
}
