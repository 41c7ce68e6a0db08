// Hints derived from the posting form's current values.
import { toPartialPosting } from "@aflos/rules/posting-form";
import { requiresConfirmation } from "@aflos/rules/postings";
import { getDurationMs } from "@aflos/rules/time";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { BellRingIcon, ClockIcon, InfoIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { useReach } from "@/hooks/usePostingHints";

export function FooterHint({ icon, text }) {
  return (
    <View aria-live="polite" className="flex-row items-center justify-center gap-2">
      <Icon icon={icon} size={16} color="muted" />
      <Text variant="detail" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function PayHint({ control, original }) {
  const { t } = useTranslation();
  const { formatShiftHours, formatTotalPay } = useFormats();
  const posting = toPartialPosting(useWatch({ control }), original);
  const hasPeriod = getDurationMs(posting) > 0;
  if (!hasPeriod) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 rounded-2xl bg-subtle px-4 py-3">
      <Icon icon={ClockIcon} size={18} color="muted" />
      <Text variant="label" className="grow">
        {formatShiftHours(posting)}
        <Text variant="detail">{` · ${t("postingForm.dutchTime")}`}</Text>
      </Text>
      {posting.ratePerHour > 0 && (
        <Text variant="label">
          {t("postings.payPerLocum", { amount: formatTotalPay(posting) })}
        </Text>
      )}
    </View>
  );
}

function getReachTextKey({ isComplete, isError, locumCount }) {
  if (!isComplete) return "reach.incomplete";
  if (isError) return "reach.unavailable";
  return locumCount === undefined ? "reach.counting" : "reach.locums";
}

export function ReachHint({ control }) {
  const { t } = useTranslation();
  const reach = useReach(toPartialPosting(useWatch({ control })));
  return (
    <FooterHint icon={BellRingIcon} text={t(getReachTextKey(reach), { count: reach.locumCount })} />
  );
}

function getEditEffectTextKey(original, edited) {
  const isFull = edited.positions === original.positionsFilled;
  if (original.positionsFilled === 0 && requiresConfirmation(original, edited)) {
    return "editEffect.confirmation";
  }
  if (original.status === "open" && isFull) return "editEffect.fills";
  if (original.status === "filled" && !isFull) return "editEffect.reopens";
  return edited.ratePerHour > original.ratePerHour ? "editEffect.higherRate" : "editEffect.none";
}

export function EditEffectHint({ control, original }) {
  const { t } = useTranslation();
  const edited = toPartialPosting(useWatch({ control }), original);
  return <FooterHint icon={InfoIcon} text={t(getEditEffectTextKey(original, edited))} />;
}
