import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OwnResponseList } from "@/components/responses/OwnResponseList";
import { ResponseFilterBar } from "@/components/responses/ResponseFilterBar";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { CalendarSyncIcon } from "@/components/ui/icons";
import { RefreshButton } from "@/components/ui/RefreshButton";
import { Screen } from "@/components/ui/Screen";
import { useOwnResponses } from "@/hooks/useResponses";

export function MyResponsesScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("all");
  const { query, summary } = useOwnResponses(filter);

  return (
    <Screen>
      <Header
        title={t("myResponses.title")}
        right={
          <>
            <RefreshButton query={query} />
            <IconButton
              variant="header"
              icon={CalendarSyncIcon}
              label={t("calendar.title")}
              className="-mr-2.5"
              onPress={() => navigation.navigate("CalendarLink")}
            />
          </>
        }
      />
      <ResponseFilterBar value={filter} onChange={setFilter} summary={summary} />
      <OwnResponseList key={filter} query={query} filter={filter} months={summary?.months} />
    </Screen>
  );
}
