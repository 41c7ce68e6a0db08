import { canMakeMove } from "@aflos/rules/response-moves";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MessageCircleIcon } from "@/components/ui/icons";
import { useNow } from "@/hooks/useNow";
import { useOpenConversation } from "@/hooks/useOpenConversation";
import { useResponseMove } from "@/hooks/useResponseMove";

/** A client's actions on a received response: Message, then Decline and Accept, or Release. */
export function ResponseDecisionButtons({ response, vacancy, size }) {
  const { t } = useTranslation();
  const now = useNow();
  const requestMove = useResponseMove();
  const { openConversation, isOpening } = useOpenConversation();
  const subject = { response, vacancy, now, locumName: response.displayName };

  const messageProps = {
    variant: "secondary",
    icon: MessageCircleIcon,
    label: t("receivedResponses.message"),
    isLoading: isOpening,
    onPress: () => openConversation({ vacancyId: vacancy.id, locumId: response.locumId }),
  };

  function renderMoveButton(move, variant) {
    return (
      <Button
        className="flex-1"
        size={size}
        variant={variant}
        label={t(`receivedResponses.${move}`)}
        disabled={!canMakeMove(move, subject)}
        onPress={() => requestMove(move, subject)}
      />
    );
  }

  if (canMakeMove("decline", subject)) {
    return (
      <View className="flex-row items-center gap-2">
        <IconButton iconSize={20} {...messageProps} />
        {renderMoveButton("decline", "secondary")}
        {renderMoveButton("accept", "primary")}
      </View>
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button className="flex-1" size={size} {...messageProps} />
      {canMakeMove("release", subject) && renderMoveButton("release", "secondary")}
    </View>
  );
}
