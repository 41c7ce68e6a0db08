import { countCalendarDays, toDutchDate } from "@aflos/rules/time";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { SearchXIcon } from "@/components/ui/icons";
import { QueryList } from "@/components/ui/QueryList";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useFormats } from "@/hooks/useFormats";
import { openScreen } from "@/services/navigation";
import { HomeBanner } from "./HomeBanner";
import { LinkedVacancyCard } from "./LinkedVacancyCard";
import { SuggestionList } from "./Suggestions";

const DAY_NAME_KEYS = ["results.today", "results.tomorrow"];

function DayHeading({ date, isFirst }) {
  const { t } = useTranslation();
  const { now, formatCalendarDate } = useFormats();
  const day = formatCalendarDate(date);
  const nameKey = DAY_NAME_KEYS[countCalendarDays(toDutchDate(now), date)];
  return (
    <SectionHeading
      title={nameKey ? `${t(nameKey)} · ${day}` : day}
      className={isFirst ? "mb-2.5" : "my-2.5"}
    />
  );
}

function NoResults({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchXIcon}
      title={t("results.emptyTitle")}
      message={t("results.emptyMessage")}
      action={{ label: t("results.editFilters"), onPress: () => openScreen("Search") }}
    >
      <SuggestionList filters={filters} onSelect={onChange} />
    </EmptyState>
  );
}

export function ResultList({ query, filters, sort, onChangeFilters }) {
  function renderResult({ item, index }) {
    const date = toDutchDate(item.startAt);
    const previous = query.items[index - 1];
    const isFirstOfDay = !previous || toDutchDate(previous.startAt) !== date;
    return (
      <>
        {sort === "soonest" && isFirstOfDay && <DayHeading date={date} isFirst={!previous} />}
        <LinkedVacancyCard vacancy={item} />
      </>
    );
  }

  return (
    <QueryList
      // Another search starts at the top.
      key={JSON.stringify([filters, sort])}
      query={query}
      renderItem={renderResult}
      header={<HomeBanner />}
      empty={<NoResults filters={filters} onChange={onChangeFilters} />}
    />
  );
}
