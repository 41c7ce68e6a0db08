import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import {
  CalendarIcon,
  EuroIcon,
  MapPinIcon,
  PlusIcon,
  SearchIcon,
  UsersRoundIcon,
} from "@/components/ui/icons";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useFilterLabels } from "@/hooks/useFilterLabels";
import { useSuggestions } from "@/hooks/useSearch";
import { ChipRow } from "./ChipRow";

const ICON_BY_FILTER = {
  types: PlusIcon,
  maxDistanceKm: MapPinIcon,
  minRate: EuroIcon,
  dateFrom: CalendarIcon,
  dateUntil: CalendarIcon,
  minPositions: UsersRoundIcon,
  all: SearchIcon,
};

function useSuggestionButtons({ filters, onSelect }) {
  const { describeSuggestion } = useFilterLabels();
  return useSuggestions(filters).map((suggestion) => ({
    icon: ICON_BY_FILTER[suggestion.filter],
    label: describeSuggestion(suggestion, filters),
    onPress: () => onSelect(suggestion.changes),
  }));
}

/** The changes that give `filters` results. `onSelect` receives the changed filters. */
export function SuggestionList({ filters, onSelect }) {
  const { t } = useTranslation();
  const buttons = useSuggestionButtons({ filters, onSelect });
  if (buttons.length === 0) return null;
  return (
    <View className="-mx-6 mt-6 self-stretch">
      <SettingsGroup title={t("suggestions.title")}>
        {buttons.map((button) => (
          <SettingsRow key={button.label} {...button} />
        ))}
      </SettingsGroup>
    </View>
  );
}

/** SuggestionList on one line. */
export function SuggestionChips({ filters, onSelect }) {
  const buttons = useSuggestionButtons({ filters, onSelect });
  if (buttons.length === 0) return null;
  return (
    <ChipRow className="-mx-4 -mt-1">
      {buttons.map((button) => (
        <Chip key={button.label} {...button} />
      ))}
    </ChipRow>
  );
}
