import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, View } from "react-native";
import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import {
  ClipboardListIcon,
  HouseIcon,
  MessageCircleIcon,
  SearchIcon,
  SendIcon,
  UserRoundIcon,
} from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { useActiveRole } from "@/hooks/useAccount";
import { useBadges } from "@/hooks/useBadges";
import { listTabNames } from "@/services/routes";

const TABS = {
  Feed: { icon: HouseIcon },
  Search: { icon: SearchIcon },
  MyResponses: { icon: SendIcon },
  MyPostings: { icon: ClipboardListIcon, badge: "newResponses" },
  Messages: { icon: MessageCircleIcon, badge: "unreadMessages" },
  Profile: { icon: UserRoundIcon },
};

// Without the Postings tab, its count shows on Profile, which has the role switch.
const LOCUM_TABS = { ...TABS, Profile: { ...TABS.Profile, badge: "newResponses" } };

function Tab({ name, icon, badge, badges, isSelected, onPress }) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const count = badges[badge];
  const color = isSelected ? "onHeader" : "onHeaderMuted";
  return (
    <Pressable
      // VoiceOver has no trait for the role "tab".
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-selected={isSelected}
      aria-label={count ? t(`tabs.${badge}`, { label, count }) : label}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 pb-1.5 pt-2.5 active:opacity-60 web:-outline-offset-4"
    >
      <Icon icon={icon} size={24} color={color} />
      <Text
        variant="micro"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
      <CountBadge count={count} className="absolute left-1/2 top-1 ml-1.5" />
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const role = useActiveRole();
  const visibleNames = listTabNames([role]);
  const tabs = role === "locum" ? LOCUM_TABS : TABS;
  const badges = useBadges();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    // A list listens for this event to scroll to its top.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row bg-header"
      style={{ paddingBottom: insets.bottom }}
      onLayout={(event) => setTabBarHeight(event.nativeEvent.layout.height)}
    >
      {state.routes
        .filter((route) => visibleNames.includes(route.name))
        .map((route) => (
          <Tab
            key={route.key}
            name={route.name}
            {...tabs[route.name]}
            badges={badges}
            isSelected={route === state.routes[state.index]}
            onPress={() => selectTab(route)}
          />
        ))}
    </View>
  );
}
