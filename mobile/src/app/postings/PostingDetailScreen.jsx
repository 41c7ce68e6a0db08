import { useTranslation } from "react-i18next";
import { PostingFacts } from "@/components/postings/PostingFacts";
import { PostingHeader } from "@/components/postings/PostingHeader";
import { PostingResponseList } from "@/components/responses/PostingResponseList";
import { Header } from "@/components/ui/Header";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useOwnPosting } from "@/hooks/useOwnPosting";

export function PostingDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useOwnPosting(route.params.vacancyId);
  return (
    <Screen>
      {query.data ? (
        <PostingHeader vacancy={query.data} />
      ) : (
        <Header leading="back" title={t("postingDetail.title")} />
      )}
      <QueryView query={query}>
        {(vacancy) => (
          <PostingResponseList vacancy={vacancy} footer={<PostingFacts vacancy={vacancy} />} />
        )}
      </QueryView>
    </Screen>
  );
}
