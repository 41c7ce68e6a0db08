import { getShiftMonth } from "@aflos/rules/booking-totals";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { CalendarCheckIcon, CalendarClockIcon, ClockIcon, SendIcon } from "@/components/ui/icons";
import { QueryList } from "@/components/ui/QueryList";
import { openScreen } from "@/services/navigation";
import { getRowType, insertSectionRows } from "@/utils/insertSectionRows";
import { MonthHeading } from "./MonthHeading";
import { OwnResponseCard } from "./OwnResponseCard";

const FILTERS_WITH_MONTHS = ["accepted", "past"];
const EMPTY_ICONS = {
  all: SendIcon,
  waiting: ClockIcon,
  accepted: CalendarCheckIcon,
  past: CalendarClockIcon,
};

function buildRows(responses, filter) {
  return FILTERS_WITH_MONTHS.includes(filter)
    ? insertSectionRows(responses, (response) => getShiftMonth(response.vacancy))
    : responses.map((item) => ({ id: item.id, item }));
}

/** `months` holds the booking totals of responseSummarySchema. */
export function OwnResponseList({ query, filter, months = [] }) {
  const { t } = useTranslation();
  const rows = useMemo(() => buildRows(query.items, filter), [query.items, filter]);

  function renderRow({ item: row, index }) {
    if (row.item) return <OwnResponseCard response={row.item} />;
    return (
      <MonthHeading
        month={row.section}
        totals={months.find(({ month }) => month === row.section)}
        className={index > 0 ? "pt-3" : undefined}
      />
    );
  }

  return (
    <QueryList
      query={query}
      items={rows}
      getItemType={getRowType}
      renderItem={renderRow}
      empty={
        <EmptyState
          icon={EMPTY_ICONS[filter]}
          title={t(`myResponses.empty.${filter}.title`)}
          message={t(`myResponses.empty.${filter}.message`)}
          action={{ label: t("myResponses.findShift"), onPress: () => openScreen("Feed") }}
        />
      }
    />
  );
}
