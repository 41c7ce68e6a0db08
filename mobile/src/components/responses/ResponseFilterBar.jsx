import { RESPONSE_FILTERS } from "@aflos/rules/schemas/responses";
import { useTranslation } from "react-i18next";
import { Segments } from "@/components/ui/Segments";

export function ResponseFilterBar({ value, onChange, summary }) {
  const { t } = useTranslation();
  const counts = { waiting: summary?.waitingCount, accepted: summary?.acceptedCount };
  const options = RESPONSE_FILTERS.map((filter) => ({
    value: filter,
    label: t(`myResponses.filter.${filter}`),
    count: counts[filter],
  }));
  return (
    <Segments
      label={t("myResponses.filterLabel")}
      options={options}
      value={value}
      onChange={onChange}
      className="border-b border-hairline bg-card px-4 py-2.5"
    />
  );
}
