import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CountBadge } from "@/components/ui/CountBadge";
import { IconButton } from "@/components/ui/IconButton";
import { ArrowDownIcon } from "@/components/ui/icons";
import { useThreadScroll } from "@/hooks/useThreadScroll";
import { getOtherParty } from "./describeConversation";
import { MessageBubble } from "./MessageBubble";
import { DaySeparator, StatusLine, UnreadMarker } from "./ThreadMarkers";

const SCROLL_ANCHORING = { startRenderingFromBottom: true };
const VIEWABILITY = { minimumViewTime: 100, viewAreaCoveragePercentThreshold: 5 };
// A browser reports every scroll as a drag, also the one that follows a new message.
const KEYBOARD_DISMISS_MODE = Platform.OS === "web" ? "none" : "on-drag";

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

function ThreadRow({ row, conversation }) {
  const { t } = useTranslation();
  const { type, message, isOwn, delivery } = row;
  if (type === "day") return <DaySeparator instant={row.instant} />;
  if (type === "unread") return <UnreadMarker count={row.count} />;
  if (type === "status") return <StatusLine message={message} conversation={conversation} />;
  const senderName = isOwn ? t("thread.you") : getOtherParty(conversation, t).name;
  return (
    <MessageBubble message={message} isOwn={isOwn} delivery={delivery} senderName={senderName} />
  );
}

function JumpButton({ unreadCount, onPress }) {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-3 right-4">
      <IconButton
        variant="secondary"
        icon={ArrowDownIcon}
        label={t("thread.jumpToLatest")}
        onPress={onPress}
      />
      <CountBadge count={unreadCount} className="pointer-events-none absolute -right-1 -top-2" />
    </View>
  );
}

/** Opens at the first unread message, else at the end. `thread` comes from useThread. */
export function MessageList({ conversation, thread }) {
  const { t } = useTranslation();
  const { rows, setViewedSeq } = thread;
  const [unreadIndex] = useState(() => rows.findIndex((row) => row.type === "unread"));
  const { scrollProps, isAtEnd, scrollToEnd } = useThreadScroll(rows, {
    startsAtEnd: unreadIndex < 0,
    onStartReached: thread.loadOlder,
  });

  const reportViewedRows = useCallback(
    ({ viewableItems }) =>
      setViewedSeq(Math.max(0, ...viewableItems.map(({ item }) => item?.message?.seq ?? 0))),
    [setViewedSeq],
  );
  const renderRow = useCallback(
    ({ item }) => <ThreadRow row={item} conversation={conversation} />,
    [conversation],
  );

  return (
    <View className="flex-1">
      <FlashList
        {...scrollProps}
        role="log"
        aria-label={t("inbox.title")}
        tabIndex={0}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={unreadIndex < 0 ? undefined : unreadIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={reportViewedRows}
        onStartReachedThreshold={1}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
      />
      {thread.hasOlderFailed && !isAtEnd && (
        <Button
          size="small"
          variant="secondary"
          label={t("thread.loadOlder")}
          onPress={thread.loadOlder}
          className="absolute top-3 self-center"
        />
      )}
      {!isAtEnd && <JumpButton unreadCount={thread.unreadCount} onPress={scrollToEnd} />}
    </View>
  );
}
