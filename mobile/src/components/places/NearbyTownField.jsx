import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlaceSuggestions } from "@/hooks/usePlaceSuggestions";
import { PlaceCombobox } from "./PlaceCombobox";
import { SuggestionStatus } from "./SuggestionStatus";

/** Asks for the town whose coordinates are used for an address that is not listed. */
export function NearbyTownField({ onSelect, onCancel }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const suggestions = usePlaceSuggestions(text);

  function cancelOnClose(isOpen) {
    if (!isOpen) onCancel();
  }

  return (
    <PlaceCombobox
      label={t("placeField.nearbyTown")}
      hint={t("placeField.nearbyTownHint")}
      value={text}
      onChangeText={setText}
      suggestions={suggestions}
      onSelectPlace={onSelect}
      onOpenChange={cancelOnClose}
      autoFocus
    >
      <SuggestionStatus suggestions={suggestions} emptyMessage={t("placeField.noTownFound")} />
    </PlaceCombobox>
  );
}
