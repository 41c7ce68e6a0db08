import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  BellRingIcon,
  CalendarXIcon,
  InboxIcon,
  MessageCircleIcon,
  SendIcon,
} from "@/components/ui/icons";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useAccount } from "@/hooks/useAccount";
import { TopicRow } from "./TopicRow";

const TOPICS = [
  { name: "ownResponses", icon: SendIcon, role: "locum" },
  { name: "newResponses", icon: InboxIcon, role: "client" },
  { name: "messages", icon: MessageCircleIcon },
  { name: "endedBookings", icon: CalendarXIcon },
];

export function NotificationTopics() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roles } = useAccount();
  const getTexts = (name) => ({
    label: t(`notifications.topics.${name}.label`),
    description: t(`notifications.topics.${name}.description`),
  });

  return (
    <SettingsGroup title={t("notifications.topicsTitle")}>
      {roles.includes("locum") && (
        <SettingsRow
          icon={BellRingIcon}
          {...getTexts("alerts")}
          onPress={() => navigation.navigate("Wishes")}
        />
      )}
      {TOPICS.filter(({ role }) => !role || roles.includes(role)).map(({ name, icon }) => (
        <TopicRow key={name} icon={icon} {...getTexts(name)} />
      ))}
    </SettingsGroup>
  );
}
