import { DEFAULT_FILTERS, toggleType } from "@aflos/rules/search-filters";
import { Chip } from "@/components/ui/Chip";
import { useFilterLabels } from "@/hooks/useFilterLabels";
import { ChipRow } from "./ChipRow";

export function ActiveFilterChips({ filters, onChange }) {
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
