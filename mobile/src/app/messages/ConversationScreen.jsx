import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConversationMenu } from "@/components/messages/ConversationMenu";
import { getOtherParty } from "@/components/messages/describeConversation";
import { Thread, ThreadSkeleton } from "@/components/messages/Thread";
import { ReportDialog } from "@/components/moderation/ReportDialog";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { EllipsisVerticalIcon } from "@/components/ui/icons";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useConversation } from "@/hooks/useConversations";

export function ConversationScreen({ route }) {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const query = useConversation(conversationId);
  const [overlay, setOverlay] = useState(null);
  const conversation = query.data;
  const isMenuOpen = overlay === "menu";
  const closeOverlay = () => setOverlay(null);

  return (
    <Screen avoidsKeyboard>
      <Header
        leading="back"
        title={conversation ? getOtherParty(conversation, t).name : t("thread.title")}
        right={
          conversation && (
            <IconButton
              variant="header"
              icon={EllipsisVerticalIcon}
              label={t("thread.options")}
              aria-expanded={isMenuOpen}
              onPress={() => setOverlay(isMenuOpen ? null : "menu")}
              className="-mr-2.5"
            />
          )
        }
      />
      <View className="flex-1">
        {isMenuOpen && (
          <ConversationMenu
            conversation={conversation}
            onReport={() => setOverlay("report")}
            onClose={closeOverlay}
          />
        )}
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {() => <Thread conversation={conversation} isFresh={query.isFetchedAfterMount} />}
        </QueryView>
      </View>
      {overlay === "report" && <ReportDialog subject={{ conversationId }} onClose={closeOverlay} />}
    </Screen>
  );
}
