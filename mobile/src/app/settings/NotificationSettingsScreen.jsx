import { useTranslation } from "react-i18next";
import { ChannelSettings } from "@/components/notifications/ChannelSettings";
import { NotificationTopics } from "@/components/notifications/NotificationTopics";
import { ContentScrollView } from "@/components/ui/ContentScrollView";
import { Header } from "@/components/ui/Header";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { usePreferences } from "@/hooks/usePreferences";

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = usePreferences();
  return (
    <Screen>
      <Header title={t("notifications.title")} leading="back" />
      <QueryView query={query}>
        {(preferences) => (
          <ContentScrollView>
            <ChannelSettings preferences={preferences} />
            <NotificationTopics />
          </ContentScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
