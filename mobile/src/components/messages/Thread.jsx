import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { UnblockButton } from "@/components/moderation/UnblockButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Footer } from "@/components/ui/Footer";
import { MessageCircleIcon } from "@/components/ui/icons";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useThread } from "@/hooks/useThread";
import { Composer } from "./Composer";
import { getOtherParty } from "./describeConversation";
import { MessageList } from "./MessageList";
import { PinnedShift } from "./PinnedShift";

export function ThreadSkeleton() {
  return (
    <SkeletonGroup className="flex-1 justify-end gap-2 p-4">
      <Skeleton className="h-10 w-3/5 self-end" />
      <Skeleton className="h-10 w-2/3" />
      <Skeleton className="h-10 w-2/5 self-end" />
    </SkeletonGroup>
  );
}

function ThreadMessages({ conversation, isFresh }) {
  const { t } = useTranslation();
  const thread = useThread(conversation, isFresh);
  const { query, rows, firstUnreadSeq } = thread;

  if (query.isPending) return <ThreadSkeleton />;
  // The key reopens the list at the marker when fresh data moves it.
  if (rows.length > 0)
    return <MessageList key={firstUnreadSeq} conversation={conversation} thread={thread} />;
  return (
    <ScrollView contentContainerClassName="grow">
      {query.data ? (
        <EmptyState
          icon={MessageCircleIcon}
          title={t("thread.emptyTitle")}
          message={t("thread.emptyText")}
        />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </ScrollView>
  );
}

function SendRefusal({ conversation }) {
  const { t } = useTranslation();
  const { sendRefusal } = conversation;
  return (
    <Footer>
      <Text variant="secondary" className="py-1 text-center">
        {t(`errors.${sendRefusal}`)}
      </Text>
      {sendRefusal === "recipient_blocked" && (
        <UnblockButton user={getOtherParty(conversation, t)} />
      )}
    </Footer>
  );
}

/** `isFresh` is false while `conversation` is still a cached copy. */
export function Thread({ conversation, isFresh }) {
  return (
    <View className="flex-1">
      <PinnedShift conversation={conversation} />
      <ThreadMessages conversation={conversation} isFresh={isFresh} />
      {conversation.sendRefusal ? (
        <SendRefusal conversation={conversation} />
      ) : (
        <Composer conversationId={conversation.id} />
      )}
    </View>
  );
}
