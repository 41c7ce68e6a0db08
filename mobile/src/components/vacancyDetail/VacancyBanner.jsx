import { canMakeMove, isBooking, isReleased } from "@aflos/rules/response-moves";
import { hasEnded } from "@aflos/rules/time";
import { getCurrentStatus } from "@aflos/rules/vacancy-status";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { CalendarXIcon, CircleCheckIcon, LockIcon, UndoIcon, XIcon } from "@/components/ui/icons";
import { useNow } from "@/hooks/useNow";
import { ConfirmTermsBanner } from "./ConfirmTermsBanner";

/** The banner for the vacancy's status or for the viewer's response, if either has one. */
export function VacancyBanner({ vacancy }) {
  const { t } = useTranslation();
  const now = useNow();
  const { response } = vacancy;

  if (!response) {
    const status = vacancy.removed ? "removed" : getCurrentStatus(vacancy, now);
    if (status === "open") return null;
    return <Banner tint="grey" icon={LockIcon} title={t(`vacancyDetail.unavailable.${status}`)} />;
  }
  if (canMakeMove("confirm", { response, vacancy, now })) {
    return <ConfirmTermsBanner vacancy={vacancy} />;
  }
  if (isReleased(response)) {
    return <Banner tint="red" icon={CalendarXIcon} title={t("booking.released")} />;
  }
  if (response.status === "declined") {
    return <Banner tint="red" icon={XIcon} title={t("statusLine.declined_other")} />;
  }
  if (response.status === "withdrawn") {
    return <Banner tint="grey" icon={UndoIcon} title={t("vacancyDetail.withdrawn")} />;
  }
  if (isBooking(response) && !hasEnded(vacancy, now)) {
    return <Banner tint="green" icon={CircleCheckIcon} title={t("booking.confirmed")} />;
  }
  return null;
}
