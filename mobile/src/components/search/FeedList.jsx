import { DEFAULT_FILTERS } from "@aflos/rules/search-filters";
import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { ArrowUpIcon, InboxIcon } from "@/components/ui/icons";
import { QueryList } from "@/components/ui/QueryList";
import { changeSearchFilters } from "@/contexts/searchStore";
import { openScreen } from "@/services/navigation";
import { HomeBanner } from "./HomeBanner";
import { LinkedVacancyCard } from "./LinkedVacancyCard";
import { SuggestionList } from "./Suggestions";

function EmptyFeed({ query, wishes, onEditWishes }) {
  const { t } = useTranslation();

  // A suggestion opens a search, because changing the wishes would also change the alerts.
  function searchWider(changes) {
    changeSearchFilters({ ...DEFAULT_FILTERS, ...wishes, ...changes });
    openScreen("SearchResults");
  }

  // An empty cached copy says nothing about a load that has failed since.
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon={InboxIcon}
      title={t("feed.emptyTitle")}
      message={t("feed.emptyMessage")}
      action={{ label: t("feed.editWishes"), onPress: onEditWishes }}
    >
      {wishes && <SuggestionList filters={wishes} onSelect={searchWider} />}
    </EmptyState>
  );
}

/** `feed` comes from useFeed. */
export function FeedList({ feed, onEditWishes }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function showPendingVacancies() {
    feed.showLatest();
    listRef.current.scrollToTop({ animated: true });
  }

  return (
    <View className="flex-1">
      <QueryList
        ref={listRef}
        query={feed.query}
        renderItem={({ item }) => (
          <LinkedVacancyCard vacancy={item} isNew={feed.isNew(item)} isUnlisted={item.isUnlisted} />
        )}
        header={<HomeBanner />}
        empty={<EmptyFeed query={feed.query} wishes={feed.wishes} onEditWishes={onEditWishes} />}
        onScroll={feed.trackScroll}
      />
      <View aria-live="polite" className="absolute bottom-4 self-center">
        {feed.pendingCount > 0 && (
          <Button
            size="small"
            icon={ArrowUpIcon}
            label={t("feed.pending", { count: feed.pendingCount })}
            onPress={showPendingVacancies}
            className="pr-4"
          />
        )}
      </View>
    </View>
  );
}
