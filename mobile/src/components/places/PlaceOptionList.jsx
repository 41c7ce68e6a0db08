import { useTranslation } from "react-i18next";
import { Platform, Pressable, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { joinClasses } from "@/utils/joinClasses";

// VoiceOver and TalkBack have no listbox.
const ROLES = Platform.select({
  web: { list: "listbox", section: "group", option: "option" },
  default: { list: "list", option: "button" },
});

export function getOptionId(listId, option) {
  return `${listId}-${encodeURIComponent(option.key)}`;
}

function PlaceOption({ id, option, isActive }) {
  const { icon, title, detail, isLoading, onSelect } = option;
  return (
    <Pressable
      id={id}
      role={ROLES.option}
      aria-selected={isActive}
      aria-busy={isLoading}
      // In a browser the arrow keys reach the options, and Tab goes to the next field.
      tabIndex={Platform.select({ web: -1 })}
      onPress={onSelect}
      className={joinClasses(
        "min-h-[52px] flex-row items-center gap-2 rounded-xl border-2 px-2 py-1.5 hover:bg-subtle active:bg-subtle",
        isActive ? "border-foreground bg-subtle" : "border-card",
      )}
    >
      {isLoading ? <Spinner aria-hidden color="muted" /> : <Icon icon={icon} color="muted" />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
    </Pressable>
  );
}

/** `sections` are `{ key, title?, options }`, none of them empty. */
export function PlaceOptionList({ id, sections, activeOption }) {
  const { t } = useTranslation();
  return (
    <View
      id={id}
      role={ROLES.list}
      aria-label={t("placeField.suggestions")}
      className="rounded-2xl border border-track bg-card"
    >
      {sections.map(({ key, title, options }, index) => (
        <View
          key={key}
          role={ROLES.section}
          aria-label={Platform.select({ web: title })}
          className={joinClasses("p-1", index > 0 && "border-t border-hairline")}
        >
          {title ? (
            <Text variant="detail" weight="semibold" className="px-3 pb-0.5 pt-2">
              {title}
            </Text>
          ) : null}
          {options.map((option) => (
            <PlaceOption
              key={option.key}
              id={getOptionId(id, option)}
              option={option}
              isActive={option === activeOption}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
