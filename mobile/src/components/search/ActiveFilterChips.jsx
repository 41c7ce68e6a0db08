import { DEFAULT_FILTERS, toggleType } from "@aflos/rules/search-filters";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { SlidersHorizontalIcon } from "@/components/ui/icons";
import { useFilterLabels } from "@/hooks/useFilterLabels";
import { openScreen } from "@/services/navigation";
import { ChipRow } from "./ChipRow";

export function ActiveFilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const { describeTypes, listActiveLimits } = useFilterLabels();
  const chips = [
    ...filters.types.map((type) => ({
      label: describeTypes([type]),
      changes: { types: toggleType(filters.types, type) },
    })),
    ...listActiveLimits(filters).map(({ name, label }) => ({
      label,
      changes: { [name]: DEFAULT_FILTERS[name] },
    })),
  ];
  return (
    <ChipRow className="-mx-4">
      {chips.length === 0 && (
        <Chip
          variant="header"
          icon={SlidersHorizontalIcon}
          label={t("results.addFilters")}
          onPress={() => openScreen("Search")}
        />
      )}
      {chips.map(({ label, changes }) => (
        <Chip
          key={label}
          variant="header"
          label={label}
          isRemovable
          onPress={() => onChange(changes)}
        />
      ))}
    </ChipRow>
  );
}
