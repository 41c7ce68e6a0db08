import { MAX_RESPONSE_MESSAGE_LENGTH } from "@aflos/rules/limits";
import { getTownName } from "@aflos/rules/text";
import { useBottomSheet } from "@gorhom/bottom-sheet";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IdCardIcon, LockIcon, TriangleAlertIcon } from "@/components/ui/icons";
import { Sheet } from "@/components/ui/Sheet";
import { SheetTextInput } from "@/components/ui/SheetTextInput";
import { ShiftTypeIcon } from "@/components/ui/ShiftTypeIcon";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAccount } from "@/hooks/useAccount";
import { useFormats } from "@/hooks/useFormats";
import { useRespondForm } from "@/hooks/useRespondForm";
import { TermChanges } from "./TermChanges";

function TermsSummary({ vacancy }) {
  const { t } = useTranslation();
  const { formatShiftPeriod, formatRate, formatTotalPay } = useFormats();
  const details = [
    getTownName(vacancy.locationText),
    formatRate(vacancy.ratePerHour),
    t("units.totalPay", { amount: formatTotalPay(vacancy) }),
  ];
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-subtle p-3">
      <ShiftTypeIcon type={vacancy.type} />
      <View className="flex-1">
        <Text variant="label" weight="bold">
          {formatShiftPeriod(vacancy)}
        </Text>
        <Text variant="detail">{details.join(" · ")}</Text>
      </View>
    </View>
  );
}

function RespondWarning({ vacancy, form }) {
  const { t } = useTranslation();
  if (!form.isAvailable) {
    return (
      <Banner role="alert" tint="red" icon={LockIcon} title={t("errors.vacancy_unavailable")} />
    );
  }
  if (form.hasChangedTerms) {
    return (
      <Banner role="alert" tint="amber" icon={TriangleAlertIcon} title={t("changedTerms.title")}>
        <TermChanges previous={form.seenTerms} current={vacancy} />
        <Button
          size="small"
          className="my-1"
          label={t("changedTerms.acknowledge")}
          onPress={form.acknowledgeTerms}
        />
      </Banner>
    );
  }
  if (!vacancy.overlapsBooking) return null;
  return <Banner tint="red" icon={TriangleAlertIcon} message={t("respond.overlap")} />;
}

function LastMessageButton({ form: { message, lastMessage, setMessage } }) {
  const { t } = useTranslation();
  if (!lastMessage || message.includes(lastMessage)) return null;
  return (
    <Pressable
      role="button"
      className="-my-3 min-h-11 justify-center self-start active:opacity-60"
      // Appended, so that nothing typed is lost.
      onPress={() => setMessage(`${message.trim()}\n${lastMessage}`.trim())}
    >
      <Text variant="detail" color="foreground" className="underline">
        {t("respond.useLastMessage")}
      </Text>
    </Pressable>
  );
}

function SharedDetails() {
  const { t } = useTranslation();
  const { displayName, bigNumber } = useAccount();
  return (
    <View className="flex-row gap-2">
      <Icon icon={IdCardIcon} size={18} color="muted" />
      <Text variant="detail" className="flex-1">
        {t(bigNumber ? "respond.sharedWithBig" : "respond.sharedWithoutBig", {
          name: displayName,
          bigNumber,
        })}
      </Text>
    </View>
  );
}

function RespondForm({ vacancy }) {
  const { t } = useTranslation();
  const { forceClose } = useBottomSheet();
  const form = useRespondForm(vacancy);

  // Also covers a request that timed out but succeeded, or one from another device.
  useEffect(() => {
    if (vacancy.responded) forceClose();
  }, [vacancy.responded, forceClose]);

  return (
    <>
      <TermsSummary vacancy={vacancy} />
      <RespondWarning vacancy={vacancy} form={form} />
      <TextField
        multiline
        isOptional
        inputComponent={SheetTextInput}
        label={t("respond.message")}
        placeholder={t("respond.placeholder")}
        maxCharacters={MAX_RESPONSE_MESSAGE_LENGTH}
        hint={<LastMessageButton form={form} />}
        value={form.message}
        onChangeText={form.setMessage}
      />
      <SharedDetails />
      <Button
        label={t("respond.send")}
        disabled={!form.canSend}
        isLoading={form.isSending}
        onPress={form.send}
      />
    </>
  );
}

export function RespondSheet({ vacancy, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("vacancyDetail.respond")} onClose={onClose}>
      <RespondForm vacancy={vacancy} />
    </Sheet>
  );
}
