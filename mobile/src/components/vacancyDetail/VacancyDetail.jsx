import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ContentScrollView } from "@/components/ui/ContentScrollView";
import { SheetUnderlay } from "@/components/ui/Sheet";
import { useAccount } from "@/hooks/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showToast } from "@/services/toasts";
import { ClientCard } from "./ClientCard";
import { ExplanationCard } from "./ExplanationCard";
import { OwnResponseSection } from "./OwnResponseSection";
import { ReportPostingButton } from "./ReportPostingButton";
import { RespondSheet } from "./RespondSheet";
import { VacancyBanner } from "./VacancyBanner";
import { VacancyFacts } from "./VacancyFacts";
import { VacancyFooter } from "./VacancyFooter";
import { VacancyHeader } from "./VacancyHeader";

export function VacancyDetail({ vacancy }) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwnPosting = vacancy.clientId === account.id;
  const isLocumView = !isOwnPosting && account.roles.includes("locum");

  // Offline the sheet still opens, so that the message can be written and sent later.
  function openSheet() {
    if (!isOnline) showToast(t("requestErrors.offline"), { type: "error" });
    setIsSheetOpen(true);
  }

  return (
    <>
      <SheetUnderlay isCovered={isSheetOpen}>
        <VacancyHeader vacancy={vacancy} />
        <ContentScrollView>
          <VacancyBanner vacancy={vacancy} />
          <VacancyFacts vacancy={vacancy} isLocumView={isLocumView} />
          {vacancy.response && <OwnResponseSection vacancy={vacancy} />}
          <ExplanationCard vacancy={vacancy} />
          <ClientCard vacancy={vacancy} />
          {!isOwnPosting && <ReportPostingButton vacancy={vacancy} />}
        </ContentScrollView>
        <VacancyFooter vacancy={vacancy} onRespond={openSheet} />
      </SheetUnderlay>
      {isSheetOpen && <RespondSheet vacancy={vacancy} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
