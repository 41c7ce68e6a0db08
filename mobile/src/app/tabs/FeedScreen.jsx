import { useTranslation } from "react-i18next";
import { FeedList } from "@/components/search/FeedList";
import { WishesSummary } from "@/components/search/WishesSummary";
import { Header } from "@/components/ui/Header";
import { RefreshButton } from "@/components/ui/RefreshButton";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useFeed, useFeedIdentity } from "@/hooks/useFeed";
import { openScreen } from "@/services/navigation";

function openWishes() {
  openScreen("Wishes");
}

function MatchCount({ count }) {
  const { t } = useTranslation();
  if (!count) return null;
  return (
    <Text variant="detail" color="onHeaderMuted">
      {t("feed.matchCount", { matchCount: count })}
    </Text>
  );
}

function Feed() {
  const { t } = useTranslation();
  const feed = useFeed();
  return (
    <Screen>
      <Header
        title={t("tabs.Feed")}
        right={
          <>
            <MatchCount count={feed.matchCount} />
            <RefreshButton query={feed.query} className="-mr-2.5" />
          </>
        }
      >
        <WishesSummary wishes={feed.wishes} onEdit={openWishes} />
      </Header>
      <FeedList feed={feed} onEditWishes={openWishes} />
    </Screen>
  );
}

export function FeedScreen() {
  return <Feed key={useFeedIdentity()} />;
}
