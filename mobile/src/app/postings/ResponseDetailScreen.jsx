import { useTranslation } from "react-i18next";
import { ReceivedResponseDetail } from "@/components/responses/ReceivedResponseDetail";
import { ResponderHeading } from "@/components/responses/ResponderHeading";
import { ResponseStatusPill } from "@/components/responses/ResponseStatusPill";
import { Header } from "@/components/ui/Header";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useResponseDetail } from "@/hooks/useResponses";

export function ResponseDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useResponseDetail(route.params.responseId);
  const response = query.data;

  return (
    <Screen>
      <Header
        leading="back"
        title={t("responseDetail.title")}
        right={response && <ResponseStatusPill response={response} />}
      >
        {response && <ResponderHeading response={response} />}
      </Header>
      <QueryView query={query}>{() => <ReceivedResponseDetail response={response} />}</QueryView>
    </Screen>
  );
}
