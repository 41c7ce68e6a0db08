import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ClockIcon, LocateFixedIcon, NavigationIcon } from "@/components/ui/icons";
import { usePlaceField } from "@/hooks/usePlaceField";
import { LocationFailure } from "./LocationFailure";
import { NearbyTownField } from "./NearbyTownField";
import { PlaceCombobox } from "./PlaceCombobox";
import { SuggestionStatus } from "./SuggestionStatus";

const ENDS_IN_TOWN = /[\d,][^\d,]{5,}$/;

function buildRecentSection(field, recentPlaces, t) {
  const typedText = field.text.trim().toLowerCase();
  const options = recentPlaces
    .filter((place) => place.text.toLowerCase().includes(typedText))
    .filter((place) => !field.suggestions.places.some(({ text }) => text === place.text))
    .map((place) => ({
      key: `recent ${place.text} ${place.lat} ${place.lng}`,
      icon: ClockIcon,
      title: place.text,
      onSelect: () => field.selectPlace(place),
    }));
  return { key: "recent", title: t("placeField.recent"), options };
}

function buildFallbackSection(field, t) {
  const positionOption = {
    key: "position",
    icon: LocateFixedIcon,
    title: t("placeField.usePosition"),
    isLoading: field.isLocating,
    onSelect: field.selectDevicePosition,
  };
  if (field.text.trim() === "") return { key: "fallback", options: [positionOption] };

  const nearbyTownOption = {
    key: "nearbyTown",
    icon: NavigationIcon,
    title: t("placeField.chooseNearbyTown"),
    onSelect: () => field.setPanel("nearbyTown"),
  };
  const options = [positionOption, nearbyTownOption];
  return { key: "fallback", title: t("placeField.notListed"), options };
}

/**
 * An address with autocomplete. `value` is null or `{ text, lat, lng, approximate? }`; while the
 * user types, `lat` and `lng` are null. `recentPlaces` are offered first.
 */
export function PlaceField({ value, onChange, recentPlaces = [], isInitiallyOpen, ...inputProps }) {
  const { t } = useTranslation();
  const field = usePlaceField({ value, onChange, isInitiallyOpen });
  const recentSection = buildRecentSection(field, recentPlaces, t);
  const isOpen = field.panel === "options";

  return (
    <View className="gap-4">
      <PlaceCombobox
        placeholder={t("placeField.placeholder")}
        hint={value?.approximate && t("placeField.approximateHint")}
        value={field.text}
        onChangeText={field.changeText}
        onFocus={() => field.setPanel("options")}
        selectTextOnFocus={field.isChosen}
        isChosen={field.isChosen}
        isOpen={isOpen}
        onOpenChange={(shouldOpen) => field.setPanel(shouldOpen ? "options" : null)}
        suggestions={field.suggestions}
        onSelectPlace={field.selectPlace}
        sectionsBefore={[recentSection]}
        sectionsAfter={[buildFallbackSection(field, t)]}
        {...inputProps}
      >
        {field.locationError && <LocationFailure error={field.locationError} />}
        {isOpen && !field.locationError && recentSection.options.length === 0 && (
          <SuggestionStatus
            suggestions={field.suggestions}
            emptyMessage={t(
              ENDS_IN_TOWN.test(field.text) ? "placeField.unknownPlace" : "placeField.missingTown",
            )}
          />
        )}
      </PlaceCombobox>
      {field.panel === "nearbyTown" && (
        <NearbyTownField
          onSelect={field.selectNearbyTown}
          onCancel={() => field.setPanel("options")}
        />
      )}
    </View>
  );
}
