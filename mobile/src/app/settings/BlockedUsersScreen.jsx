import { useTranslation } from "react-i18next";
import { BlockedUserRow } from "@/components/moderation/BlockedUserRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { BanIcon } from "@/components/ui/icons";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useBlocks } from "@/hooks/useBlocks";

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blocks = useBlocks();
  return (
    <Screen>
      <Header leading="back" title={t("blocks.title")} />
      <QueryList
        query={blocks}
        layout="rows"
        keyExtractor={(block) => block.userId}
        renderItem={({ item }) => <BlockedUserRow block={item} />}
        empty={
          <EmptyState
            icon={BanIcon}
            title={t("blocks.emptyTitle")}
            message={t("blocks.emptyText")}
          />
        }
      />
    </Screen>
  );
}
