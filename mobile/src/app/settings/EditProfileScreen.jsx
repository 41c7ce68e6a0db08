import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function EditProfileScreen() {
  return (
    <Screen>
      <Header title="EditProfile" leading="back" />
    </Screen>
  );
}
