import { isBooking, isWaiting } from "@aflos/rules/response-moves";
import { getCurrentStatus } from "@aflos/rules/vacancy-status";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { InboxIcon } from "@/components/ui/icons";
import { QueryList } from "@/components/ui/QueryList";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useNow } from "@/hooks/useNow";
import { useReceivedResponses } from "@/hooks/useResponses";
import { getRowType, insertSectionRows } from "@/utils/insertSectionRows";
import { ReceivedResponseCard } from "./ReceivedResponseCard";

const WAITING_SECTION_BY_VACANCY_STATUS = { open: "waiting", filled: "reserves" };

function getRank(response) {
  if (isWaiting(response)) return 0;
  return isBooking(response) ? 1 : 2;
}

function getSection(response, vacancyStatus) {
  if (isWaiting(response)) return WAITING_SECTION_BY_VACANCY_STATUS[vacancyStatus] ?? "unanswered";
  return isBooking(response) ? "accepted" : "ended";
}

function NoResponses({ vacancyStatus }) {
  const { t } = useTranslation();
  const key = `receivedResponses.empty.${vacancyStatus === "open" ? "open" : "closed"}`;
  return <EmptyState icon={InboxIcon} title={t(`${key}.title`)} message={t(`${key}.message`)} />;
}

/** The scrolling body of a posting's screen. `footer` is an element below the responses. */
export function PostingResponseList({ vacancy, footer }) {
  const { t } = useTranslation();
  const query = useReceivedResponses(vacancy.id);
  const vacancyStatus = getCurrentStatus(vacancy, useNow());
  // Sorted again, because a move updates its cached response before the list is refetched.
  const responses = [...query.items].sort((first, second) => getRank(first) - getRank(second));
  const rows = insertSectionRows(responses, (response) => getSection(response, vacancyStatus), {
    hasMoreItems: query.hasNextPage,
  });
  if (query.data && rows.length === 0) {
    rows.push({ id: "empty", element: <NoResponses vacancyStatus={vacancyStatus} /> });
  }
  if (footer && !query.isPending) rows.push({ id: "footer", element: footer });

  function renderRow({ item: row, index }) {
    if (row.element) return row.element;
    if (row.item) return <ReceivedResponseCard response={row.item} vacancy={vacancy} />;
    return (
      <SectionHeading
        title={t(`receivedResponses.section.${row.section}`)}
        count={row.count}
        className={index > 0 ? "pt-2" : undefined}
      />
    );
  }

  return <QueryList query={query} items={rows} getItemType={getRowType} renderItem={renderRow} />;
}
