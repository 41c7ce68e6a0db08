import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { CountBadge } from "@/components/ui/CountBadge";
import { Text } from "@/components/ui/Text";
import { useComposerStore } from "@/contexts/composerStore";
import { useFormats } from "@/hooks/useFormats";
import { countDaysAgo, describeStatusLine, getOtherParty } from "./describeConversation";

const DAYS_PER_WEEK = 7;
const MAX_DAYS_WITHOUT_YEAR = 300;

function formatRowTime(instant, { now, formatTime, formatWeekday, formatInstant }, t) {
  const dayCount = countDaysAgo(instant, now);
  if (dayCount === 0) return formatTime(instant);
  if (dayCount === 1) return t("thread.yesterday");
  if (dayCount < DAYS_PER_WEEK) return formatWeekday(instant);
  return formatInstant(instant, dayCount > MAX_DAYS_WITHOUT_YEAR ? "d MMM yyyy" : "d MMM");
}

/** Returns `{ label?, text }`. Unsent text comes before the last message, unless that is unread. */
function usePreview(conversation) {
  const { t } = useTranslation();
  const { id, lastMessage, otherParty, unreadCount } = conversation;
  const draftText = useComposerStore(({ drafts }) => drafts[id]?.text.trim());
  const failedEntry = useComposerStore(({ outbox }) =>
    outbox.findLast(
      (entry) =>
        entry.conversationId === id &&
        !entry.isSending &&
        entry.idempotencyKey !== lastMessage.idempotencyKey,
    ),
  );

  if (unreadCount === 0 && failedEntry)
    return { label: t("thread.failed"), text: failedEntry.body };
  if (unreadCount === 0 && draftText) return { label: t("inbox.draft"), text: draftText };
  if (lastMessage.kind !== "text")
    return { text: describeStatusLine(lastMessage, conversation, t) };
  const { body, senderId } = lastMessage;
  return { text: senderId === otherParty.id ? body : t("inbox.ownPreview", { text: body }) };
}

export function InboxRow({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const preview = usePreview(conversation);
  const { vacancy, unreadCount } = conversation;
  const { name } = getOtherParty(conversation, t);
  const isUnread = unreadCount > 0;
  const time = formatRowTime(conversation.lastMessageAt, formats, t);
  const shiftTitle = vacancy.removed ? t("vacancyStatus.removed") : t(`shiftTitle.${vacancy.type}`);
  const shift = `${shiftTitle} · ${formats.formatDay(vacancy.startAt)}`;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Conversation", { conversationId: conversation.id })}
      className="flex-row items-center gap-3 bg-card px-4 py-3 active:bg-subtle"
    >
      <Avatar name={conversation.otherParty.name} size={48} />
      <View className="flex-1">
        <View className="flex-row items-center gap-3">
          <Text weight={isUnread ? "bold" : "semibold"} numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="detail">{time}</Text>
        </View>
        <Text variant="detail" numberOfLines={1}>
          {shift}
        </Text>
        <View className="mt-0.5 flex-row items-center gap-3">
          <Text
            variant="label"
            weight={isUnread ? "semibold" : "normal"}
            color={isUnread ? "foreground" : "muted"}
            numberOfLines={1}
            className="flex-1"
          >
            {preview.label ? (
              <Text variant="label" color="error">{`${preview.label}: `}</Text>
            ) : null}
            {preview.text.replace(/\s+/g, " ")}
          </Text>
          <CountBadge count={unreadCount} label={t("inbox.unread", { count: unreadCount })} />
        </View>
      </View>
    </Pressable>
  );
}
