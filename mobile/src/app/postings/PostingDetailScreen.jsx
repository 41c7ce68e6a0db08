import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function PostingDetailScreen() {
  return (
    <Screen>
      <Header title="PostingDetail" leading="back" />
    </Screen>
  );
}
