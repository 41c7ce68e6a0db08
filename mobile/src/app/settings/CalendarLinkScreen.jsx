import { useTranslation } from "react-i18next";
import { CalendarLinkSettings } from "@/components/responses/CalendarLinkSettings";
import { Header } from "@/components/ui/Header";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useCalendarLink } from "@/hooks/useCalendarLink";

export function CalendarLinkScreen() {
  const { t } = useTranslation();
  const query = useCalendarLink();
  return (
    <Screen>
      <Header leading="back" title={t("calendar.title")} />
      <QueryView query={query}>{({ url }) => <CalendarLinkSettings url={url} />}</QueryView>
    </Screen>
  );
}
