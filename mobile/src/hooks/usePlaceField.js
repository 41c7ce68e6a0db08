import { completeOwnAddress } from "@aflos/rules/own-address";
import { getTownName } from "@aflos/rules/text";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useDevicePlace } from "./useDevicePlace";
import { usePlaceSuggestions } from "./usePlaceSuggestions";

export function hasCoordinates(place) {
  return typeof place?.lat === "number";
}

/** The state of a PlaceField. `panel` is what shows below the input: "options", "nearbyTown" or null. */
export function usePlaceField({ value, onChange, isInitiallyOpen }) {
  const text = value?.text ?? "";
  const isChosen = hasCoordinates(value);
  const [panel, setPanel] = useState(isInitiallyOpen ? "options" : null);
  const suggestions = usePlaceSuggestions(isChosen ? "" : text);
  const devicePlace = useDevicePlace();

  function changeValue(newValue) {
    // Discards a pending position request, which would overwrite this newer value.
    devicePlace.reset();
    setPanel("options");
    onChange(newValue);
  }

  function selectPlace(place) {
    // In a browser this would also drop the keyboard user's focus.
    if (Platform.OS !== "web") Keyboard.dismiss();
    changeValue({
      text: place.text,
      lat: place.lat,
      lng: place.lng,
      approximate: place.approximate,
    });
  }

  function selectNearbyTown(town) {
    const ownAddress = completeOwnAddress(text, getTownName(town.text));
    selectPlace({ ...town, text: ownAddress, approximate: true });
  }

  return {
    text,
    isChosen,
    panel: isChosen ? null : panel,
    setPanel,
    suggestions,
    isLocating: devicePlace.isPending,
    locationError: devicePlace.error,
    changeText: (newText) => changeValue({ text: newText, lat: null, lng: null }),
    selectPlace,
    selectNearbyTown,
    selectDevicePosition: () => devicePlace.mutate(text.trim(), { onSuccess: selectPlace }),
  };
}
