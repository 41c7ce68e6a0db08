import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { CheckCheckIcon, CheckIcon, CircleAlertIcon, ClockIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { moveEntryToDraft } from "@/contexts/composerStore";
import { useFormats } from "@/hooks/useFormats";
import { useSendMessage } from "@/hooks/useSendMessage";
import { joinClasses } from "@/utils/joinClasses";
import { MessageText } from "./MessageText";

// Reserves the end of the last line for the time, and scales with the font.
const TIME_SPACER = ` ${"\u00a0".repeat(13)}`;

const OWN_STYLE = {
  classes: "self-end rounded-br-md border-primary bg-primary",
  textColor: "onPrimary",
  timeColor: "onPrimaryMuted",
};
const OTHER_STYLE = {
  classes: "self-start rounded-bl-md border-hairline bg-card",
  textColor: "foreground",
  timeColor: "muted",
};

const DELIVERY_STYLES = {
  sending: { icon: ClockIcon, color: "muted" },
  sent: { icon: CheckIcon, color: "muted" },
  read: { icon: CheckCheckIcon, color: "muted" },
  failed: { icon: CircleAlertIcon, color: "error", weight: "semibold" },
};

function FailedActions({ entry }) {
  const { t } = useTranslation();
  const { retryEntry } = useSendMessage(entry.conversationId);
  return (
    <>
      <Button
        size="small"
        variant="secondary"
        label={t("thread.edit")}
        onPress={() => moveEntryToDraft(entry)}
      />
      <Button
        size="small"
        variant="secondary"
        label={t("thread.retry")}
        onPress={() => retryEntry(entry)}
      />
    </>
  );
}

function DeliveryState({ delivery, message }) {
  const { t } = useTranslation();
  const { icon, color, weight } = DELIVERY_STYLES[delivery];
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="flex-row items-center gap-1">
        <Icon icon={icon} size={14} color={color} />
        <Text variant="detail" color={color} weight={weight}>
          {t(`thread.${delivery}`)}
        </Text>
      </View>
      {delivery === "failed" && <FailedActions entry={message} />}
    </View>
  );
}

/** `message` is a stored message or an outbox entry; `delivery` is a key of DELIVERY_STYLES or null. */
export function MessageBubble({ message, isOwn, delivery, senderName }) {
  const { formatTime } = useFormats();
  const { classes, textColor, timeColor } = isOwn ? OWN_STYLE : OTHER_STYLE;
  return (
    <View className="gap-1.5 px-4 pb-2">
      <View
        role="group"
        aria-label={senderName}
        className={joinClasses("max-w-[84%] rounded-[20px] border px-3.5 py-2", classes)}
      >
        <MessageText body={message.body} color={textColor} senderName={senderName}>
          <Text variant="micro" selectable={false}>
            {TIME_SPACER}
          </Text>
        </MessageText>
        {message.sentAt ? (
          <Text
            variant="micro"
            color={timeColor}
            selectable={false}
            className="absolute bottom-2.5 right-3"
          >
            {formatTime(message.sentAt)}
          </Text>
        ) : null}
      </View>
      {delivery ? <DeliveryState delivery={delivery} message={message} /> : null}
    </View>
  );
}
