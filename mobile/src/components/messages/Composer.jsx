import { MAX_MESSAGE_LENGTH } from "@aflos/rules/limits";
import { countCharacters } from "@aflos/rules/text";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/components/ui/Field";
import { Footer } from "@/components/ui/Footer";
import { IconButton } from "@/components/ui/IconButton";
import { ArrowUpIcon } from "@/components/ui/icons";
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text";
import { updateDraft, useComposerStore } from "@/contexts/composerStore";
import { useColors } from "@/hooks/useColors";
import { useSendMessage } from "@/hooks/useSendMessage";
import { ComposerInput } from "./ComposerInput";

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH * 0.9;

function LengthCounter({ length }) {
  const { t } = useTranslation();
  const max = MAX_MESSAGE_LENGTH;
  return (
    <View className="flex-row gap-3 px-1">
      <View className="flex-1">
        <FieldError message={length > max && t("validation.tooLong", { max })} />
      </View>
      <Text variant="detail">{t("fields.counter", { length, max })}</Text>
    </View>
  );
}

export function Composer({ conversationId }) {
  const { t } = useTranslation();
  const colors = useColors();
  const inputRef = useRef(null);
  const text = useComposerStore(({ drafts }) => drafts[conversationId]?.text ?? "");
  const { sendDraft } = useSendMessage(conversationId);
  const length = countCharacters(text);
  const canSend = length > 0 && length <= MAX_MESSAGE_LENGTH;

  function sendMessage() {
    if (canSend) sendDraft();
    inputRef.current.focus();
  }

  return (
    <Footer>
      {length >= COUNTER_THRESHOLD && <LengthCounter length={length} />}
      <View className="flex-row items-end gap-2">
        <ComposerInput
          ref={inputRef}
          aria-label={t("thread.composerLabel")}
          placeholder={t("thread.composerPlaceholder")}
          placeholderTextColor={colors.muted}
          cursorColor={colors.foreground}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={(newText) => updateDraft(conversationId, { text: newText })}
          onSend={sendMessage}
          className="max-h-36 min-h-11 flex-1 rounded-[22px] bg-subtle px-4 py-3 font-normal text-[16px] text-foreground web:leading-5"
        />
        <IconButton
          variant="primary"
          icon={ArrowUpIcon}
          label={t("thread.send")}
          disabled={!canSend}
          onPress={sendMessage}
        />
      </View>
    </Footer>
  );
}
