import { useTranslation } from "react-i18next";
import { Segments } from "@/components/ui/Segments";

const FILTERS = ["all", "waiting"];

export function PostingFilterBar({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Segments
      label={t("postings.filterLabel")}
      options={FILTERS.map((filter) => ({ value: filter, label: t(`postings.filter.${filter}`) }))}
      value={value}
      onChange={onChange}
      className="border-b border-hairline bg-card px-4 py-2.5"
    />
  );
}
