import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { CheckIcon } from "@/components/ui/icons";
import { QueryList } from "@/components/ui/QueryList";
import { useWaitingPostings } from "@/hooks/useMyPostings";
import { PostingCard } from "./PostingCard";

export function WaitingPostingList({ onShowAll }) {
  const { t } = useTranslation();
  const query = useWaitingPostings();
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <PostingCard posting={item} />}
      empty={
        <EmptyState
          icon={CheckIcon}
          tint="green"
          title={t("postings.noneWaitingTitle")}
          message={t("postings.noneWaitingMessage")}
          action={{ label: t("postings.showAll"), onPress: onShowAll }}
        />
      }
    />
  );
}
