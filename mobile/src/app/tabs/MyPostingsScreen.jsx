import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PostingFilterBar } from "@/components/postings/PostingFilterBar";
import { NoPostings, PostingListRow } from "@/components/postings/PostingListRow";
import { WaitingPostingList } from "@/components/postings/WaitingPostingList";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { PlusIcon } from "@/components/ui/icons";
import { QueryList } from "@/components/ui/QueryList";
import { RefreshButton } from "@/components/ui/RefreshButton";
import { Screen } from "@/components/ui/Screen";
import { useMyPostings } from "@/hooks/useMyPostings";

export function MyPostingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, rows, isFilterable, togglePast } = useMyPostings();
  const [filter, setFilter] = useState("all");
  return (
    <Screen>
      <Header
        title={t("postings.title")}
        right={
          <>
            <RefreshButton query={query} />
            <IconButton
              variant="accent"
              icon={PlusIcon}
              iconSize={26}
              label={t("postingForm.postTitle")}
              onPress={() => navigation.navigate("PostShift")}
            />
          </>
        }
      />
      {isFilterable && <PostingFilterBar value={filter} onChange={setFilter} />}
      {isFilterable && filter === "waiting" ? (
        <WaitingPostingList onShowAll={() => setFilter("all")} />
      ) : (
        <QueryList
          query={query}
          items={rows}
          getItemType={(row) => row.kind}
          renderItem={({ item, index }) => (
            <PostingListRow row={item} isFirst={index === 0} onTogglePast={togglePast} />
          )}
          empty={<NoPostings title={t("postings.emptyTitle")} />}
        />
      )}
    </Screen>
  );
}
