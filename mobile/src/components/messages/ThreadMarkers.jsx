import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import {
  CalendarXIcon,
  CheckIcon,
  CircleCheckIcon,
  CircleXIcon,
  SendIcon,
  UndoIcon,
} from "@/components/ui/icons";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { countDaysAgo, describeStatusLine } from "./describeConversation";

const STATUS_STYLES = {
  responded: { icon: SendIcon, color: "muted" },
  confirmed: { icon: CheckIcon, color: "muted" },
  withdrawn: { icon: UndoIcon, color: "muted", weight: "semibold" },
  accepted: { icon: CircleCheckIcon, color: "onGreen", weight: "semibold" },
  declined: { icon: CircleXIcon, color: "onRed", weight: "semibold" },
  released: { icon: CalendarXIcon, color: "onRed", weight: "semibold" },
};

export function DaySeparator({ instant }) {
  const { t } = useTranslation();
  const { now, formatDay } = useFormats();
  const recentDayNames = [t("thread.today"), t("thread.yesterday")];
  return (
    <Text role="heading" aria-level={2} variant="overline" className="pb-2 pt-3 text-center">
      {recentDayNames[countDaysAgo(instant, now)] ?? formatDay(instant)}
    </Text>
  );
}

export function UnreadMarker({ count }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
      <View className="h-px flex-1 bg-track" />
      <Pill tint="amber" label={t("inbox.unread", { count })} />
      <View className="h-px flex-1 bg-track" />
    </View>
  );
}

export function StatusLine({ message, conversation }) {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const { icon, color, weight } = STATUS_STYLES[message.kind];
  return (
    <View className="items-center gap-1 px-6 pb-3 pt-1">
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon icon={icon} size={15} color={color} />
        <Text variant="detail" color={color} weight={weight} className="shrink">
          {`${describeStatusLine(message, conversation, t)} · ${formatTime(message.sentAt)}`}
        </Text>
      </View>
      {message.body ? (
        <Text
          selectable
          variant="secondary"
          color="foreground"
          className="max-w-full text-center"
        >{`“${message.body}”`}</Text>
      ) : null}
    </View>
  );
}
