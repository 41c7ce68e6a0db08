import { useTranslation } from "react-i18next";
import { InboxRow } from "@/components/messages/InboxRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { MessageCircleIcon } from "@/components/ui/icons";
import { QueryList } from "@/components/ui/QueryList";
import { RefreshButton } from "@/components/ui/RefreshButton";
import { Screen } from "@/components/ui/Screen";
import { useActiveRole } from "@/hooks/useAccount";
import { useInbox } from "@/hooks/useConversations";
import { listTabNames } from "@/services/routes";

function renderRow({ item }) {
  return <InboxRow conversation={item} />;
}

export function MessagesScreen({ navigation }) {
  const { t } = useTranslation();
  const role = useActiveRole();
  const inbox = useInbox();
  const [homeTab] = listTabNames([role]);

  return (
    <Screen>
      <Header
        title={t("inbox.title")}
        right={<RefreshButton query={inbox} className="-mr-2.5" />}
      />
      <QueryList
        query={inbox}
        layout="rows"
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={MessageCircleIcon}
            title={t("inbox.emptyTitle")}
            message={t("inbox.emptyText", { context: role })}
            action={{
              label: t("inbox.emptyAction", { context: role }),
              onPress: () => navigation.navigate(homeTab),
            }}
          />
        }
      />
    </Screen>
  );
}
