import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useRefresh } from "@/hooks/useRefresh";
import { Button } from "./Button";
import { Divider } from "./Divider";
import { ErrorState } from "./ErrorState";
import { ListCell } from "./ListCell";
import { CardsSkeleton, RowsSkeleton } from "./Skeleton";
import { Spinner } from "./Spinner";

function CardGap() {
  return <View className="h-3" />;
}

const LAYOUTS = {
  cards: { padding: 16, Separator: CardGap, skeleton: <CardsSkeleton /> },
  rows: { padding: 0, Separator: Divider, skeleton: <RowsSkeleton /> },
};

// FlashList would otherwise hold the old first item in place and hide new ones above it.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="min-h-16 items-center justify-center">
      {query.isFetching ? (
        <Spinner />
      ) : (
        <Button
          variant="ghost"
          size="small"
          label={t("actions.loadMore")}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

/**
 * A list with its loading, empty, failed and offline states, paging and pull to refresh.
 * `query` comes from usePagedQuery; pass `items` to show other rows than `query.items`.
 * `layout` is "cards" or "rows". `header` and `empty` are elements. Other props go to FlashList.
 */
export function QueryList({
  query,
  items = query.items,
  layout = "cards",
  header,
  empty,
  ...listProps
}) {
  const { padding, Separator, skeleton } = LAYOUTS[layout];
  const { isRefreshing, refresh } = useRefresh(query);
  const bottomInset = useBottomInset();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderStatus() {
    if (query.data === undefined) {
      return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
    }
    return items.length === 0 && !query.hasNextPage ? empty : <NextPageStatus query={query} />;
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemId}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header}
        ListFooterComponent={renderStatus()}
        contentContainerStyle={{ padding, paddingBottom: padding + bottomInset }}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={refresh}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        {...listProps}
      />
    </View>
  );
}
