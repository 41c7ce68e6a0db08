import { useId } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { CircleCheckIcon, MapPinIcon, XIcon } from "@/components/ui/icons";
import { Spinner } from "@/components/ui/Spinner";
import { TextField } from "@/components/ui/TextField";
import { useActiveOption } from "@/hooks/useActiveOption";
import { getOptionId, PlaceOptionList } from "./PlaceOptionList";

function describePlace({ text, postcode, province, approximate }, t) {
  const isProvinceInText = text.endsWith(`(${province})`);
  return [
    postcode,
    province && !isProvinceInText && t("placeField.province", { province }),
    approximate && t("placeField.approximate"),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Enter also closes a phone's keyboard, so it must not accept a guess such as Druten for Drunen. */
function isSpelledAs(place, typedText) {
  const normalizeText = (text) => text.toLowerCase().replace(/[\s,]/g, "");
  return normalizeText(place.text) === normalizeText(typedText);
}

function InputSuffix({ isChosen, hasText, onClear }) {
  const { t } = useTranslation();
  if (isChosen) return <Icon icon={CircleCheckIcon} color="onGreen" />;
  if (!hasText) return null;
  return (
    <IconButton
      icon={XIcon}
      iconSize={18}
      label={t("placeField.clear")}
      onPress={onClear}
      className="-mr-3"
    />
  );
}

/**
 * A text field above a list: `sectionsBefore`, `suggestions` from usePlaceSuggestions, then
 * `sectionsAfter`. `children` sit between the field and the list. Other props go to the TextField.
 */
export function PlaceCombobox({
  value,
  onChangeText,
  suggestions,
  onSelectPlace,
  sectionsBefore = [],
  sectionsAfter = [],
  isChosen = false,
  isOpen = true,
  onOpenChange,
  children,
  ...inputProps
}) {
  const { t } = useTranslation();
  const listId = useId();
  const suggestionOptions = suggestions.places.map((place) => ({
    key: place.text,
    icon: MapPinIcon,
    title: place.text,
    detail: describePlace(place, t),
    onSelect: () => onSelectPlace(place),
  }));
  const sections = [
    ...sectionsBefore,
    { key: "suggestions", options: suggestionOptions },
    ...sectionsAfter,
  ].filter((section) => isOpen && section.options.length > 0);
  const isExpanded = sections.length > 0;
  const { activeOption, moveActiveOption, clearActiveOption } = useActiveOption(
    sections.flatMap((section) => section.options),
  );

  function changeText(text) {
    clearActiveOption();
    onChangeText(text);
  }

  function handleKeyPress(event) {
    const { key } = event.nativeEvent;
    if (key === "Escape" || key === "ArrowDown") onOpenChange(key === "ArrowDown");
    moveActiveOption(event);
  }

  function selectDefaultOption() {
    const [bestPlace] = suggestions.isPending ? [] : suggestions.places;
    if (activeOption) activeOption.onSelect();
    else if (bestPlace && isSpelledAs(bestPlace, value)) onSelectPlace(bestPlace);
  }

  const comboboxProps = Platform.select({
    web: {
      role: "combobox",
      "aria-autocomplete": "list",
      "aria-expanded": isExpanded,
      "aria-controls": isExpanded ? listId : undefined,
      "aria-activedescendant": activeOption && getOptionId(listId, activeOption),
      blurOnSubmit: false,
    },
  });

  return (
    <View className="gap-2">
      <TextField
        value={value}
        onChangeText={changeText}
        onKeyPress={handleKeyPress}
        onSubmitEditing={selectDefaultOption}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        prefix={
          suggestions.isPending ? (
            <Spinner aria-hidden color="muted" />
          ) : (
            <Icon icon={MapPinIcon} color="muted" />
          )
        }
        suffix={
          <InputSuffix isChosen={isChosen} hasText={value !== ""} onClear={() => changeText("")} />
        }
        {...comboboxProps}
        {...inputProps}
      />
      {children}
      {isExpanded && (
        <PlaceOptionList id={listId} sections={sections} activeOption={activeOption} />
      )}
    </View>
  );
}
