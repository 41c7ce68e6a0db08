import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Divider } from "@/components/ui/Divider";
import { BanIcon, FlagIcon } from "@/components/ui/icons";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useConfirmBlock, useUnblock } from "@/hooks/useBlocks";
import { useDismissKey } from "@/hooks/useDismissKey";
import { getOtherParty } from "./describeConversation";

/** Covers its parent. It is no Modal, because iOS cannot present a dialog while one is closing. */
export function ConversationMenu({ conversation, onReport, onClose }) {
  const { t } = useTranslation();
  const confirmBlock = useConfirmBlock();
  const unblock = useUnblock();
  const otherParty = getOtherParty(conversation, t);
  const isBlocked = conversation.sendRefusal === "recipient_blocked";
  useDismissKey(onClose);

  function toggleBlock() {
    onClose();
    if (isBlocked) unblock.mutate(otherParty);
    else confirmBlock(otherParty);
  }

  return (
    <View className="absolute inset-0 z-10 items-end p-2" onAccessibilityEscape={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <View className="w-64 max-w-full rounded-2xl bg-card px-4">
        <SettingsRow
          icon={FlagIcon}
          label={t("report.title_conversation")}
          trailingIcon={null}
          onPress={onReport}
        />
        {conversation.sendRefusal !== "recipient_deleted" && (
          <>
            <Divider />
            <SettingsRow
              icon={BanIcon}
              label={t(isBlocked ? "blocks.unblock" : "blocks.block")}
              isDestructive={!isBlocked}
              trailingIcon={null}
              onPress={toggleBlock}
            />
          </>
        )}
      </View>
    </View>
  );
}
