import { VACANCY_TYPES } from "@aflos/rules/enums";
import { getTownName } from "@aflos/rules/text";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  CalendarSyncIcon,
  HouseIcon,
  IdCardIcon,
  SlidersHorizontalIcon,
} from "@/components/ui/icons";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useCalendarLink } from "@/hooks/useCalendarLink";
import { usePreferences } from "@/hooks/usePreferences";
import { NotificationsRow } from "./NotificationsRow";

function describeWishes({ types, maxDistanceKm }, t) {
  const hasAllTypes = types.length === 0 || types.length === VACANCY_TYPES.length;
  const typesText = hasAllTypes
    ? t("profile.allTypes")
    : t("profile.typeCount", { count: types.length });
  return `${typesText} · ${t("units.kilometres", { distance: maxDistanceKm })}`;
}

function describeHome({ homeText, homeLat }, t) {
  if (homeText) return getTownName(homeText);
  return t(homeLat === null ? "profile.homeNotSet" : "profile.homeSet");
}

export function FindingWorkGroup({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: preferences } = usePreferences();
  const { data: calendarLink } = useCalendarLink();
  return (
    <SettingsGroup title={t("profile.findingWork")}>
      {!account.bigNumber && (
        <SettingsRow
          icon={IdCardIcon}
          label={t("profile.addBigNumber")}
          description={t("profile.addBigNumberReason")}
          onPress={() => navigation.navigate("EditProfile")}
        />
      )}
      <SettingsRow
        icon={SlidersHorizontalIcon}
        label={t("profile.wishes")}
        value={preferences && describeWishes(preferences, t)}
        onPress={() => navigation.navigate("Wishes")}
      />
      <SettingsRow
        icon={HouseIcon}
        label={t("profile.home")}
        value={describeHome(account, t)}
        onPress={() => navigation.navigate("HomeLocation")}
      />
      <NotificationsRow />
      <SettingsRow
        icon={CalendarSyncIcon}
        label={t("profile.calendarLink")}
        value={calendarLink && t(calendarLink.url ? "profile.on" : "profile.off")}
        onPress={() => navigation.navigate("CalendarLink")}
      />
    </SettingsGroup>
  );
}
