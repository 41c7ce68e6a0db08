import { getTownName } from "@aflos/rules/text";
import { countPositionsLeft, isOpen } from "@aflos/rules/vacancy-status";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { BanIcon, CalendarIcon, MapPinIcon, UsersRoundIcon } from "@/components/ui/icons";
import { ShiftTypeIcon } from "@/components/ui/ShiftTypeIcon";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { useNow } from "@/hooks/useNow";
import { VacancyPills } from "./VacancyPills";

// At the default text size. Below it, the longest title does not fit beside a rate with cents.
const MIN_WIDTH_FOR_PAY_COLUMN = 360;

function Pay({ vacancy, className }) {
  const { t } = useTranslation();
  const { formatEuros, formatShiftHours, formatTotalPay } = useFormats();
  return (
    <View className={className}>
      <Text variant="figure">
        {formatEuros(vacancy.ratePerHour)}
        <Text variant="detail">{t("units.perHour")}</Text>
      </Text>
      <Text variant="detail">{`${formatShiftHours(vacancy)} · ${formatTotalPay(vacancy)}`}</Text>
    </View>
  );
}

function TitleAndPay({ vacancy }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasPayColumn = width / fontScale >= MIN_WIDTH_FOR_PAY_COLUMN;
  return (
    <>
      <View className="mb-1 flex-row">
        <ShiftTypeIcon type={vacancy.type} />
        <View className="ml-3 flex-1 pt-px">
          <Text variant="heading">{t(`shiftTitle.${vacancy.type}`)}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {vacancy.practiceName ?? t("user.deleted")}
          </Text>
        </View>
        {hasPayColumn && <Pay vacancy={vacancy} className="ml-2 items-end" />}
      </View>
      {!hasPayColumn && (
        <Pay
          vacancy={vacancy}
          className="flex-row flex-wrap items-baseline justify-between gap-x-3"
        />
      )}
    </>
  );
}

function Period({ vacancy }) {
  const { formatShiftPeriod } = useFormats();
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={CalendarIcon} size={16} color="muted" />
      <Text variant="label" className="flex-1">
        {formatShiftPeriod(vacancy)}
      </Text>
    </View>
  );
}

function Location({ vacancy }) {
  const { formatDistance } = useFormats();
  return (
    <View className="flex-1 flex-row items-center">
      <Icon icon={MapPinIcon} size={16} color="muted" className="mr-2" />
      <Text variant="secondary" numberOfLines={1} className="shrink">
        {getTownName(vacancy.locationText)}
      </Text>
      {vacancy.distanceKm !== null && (
        <Text variant="secondary" className="shrink-0">
          {` · ${formatDistance(vacancy.distanceKm)}`}
        </Text>
      )}
    </View>
  );
}

function Availability({ vacancy, isUnlisted }) {
  const { t } = useTranslation();
  const now = useNow();
  const isUnavailable = isUnlisted || !isOpen(vacancy, now);
  const color = isUnavailable ? "error" : "muted";
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={isUnavailable ? BanIcon : UsersRoundIcon} size={16} color={color} />
      <Text variant="secondary" color={color}>
        {isUnavailable
          ? t("vacancyCard.unavailable")
          : t("vacancyCard.positionsLeft", { positionCount: countPositionsLeft(vacancy) })}
      </Text>
    </View>
  );
}

/**
 * Shows a vacancy of listedVacancySchema. `footer` replaces the positions left and the pills; it
 * lies outside the card's button, so it may hold controls of its own.
 */
export function VacancyCard({ vacancy, onPress, footer, isNew = false, isUnlisted = false }) {
  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        testID="vacancy-card"
        onPress={onPress}
        className="gap-1.5 rounded-2xl p-4 active:opacity-70"
      >
        <TitleAndPay vacancy={vacancy} />
        <Period vacancy={vacancy} />
        <View className="flex-row items-center gap-3">
          <Location vacancy={vacancy} />
          {!footer && <Availability vacancy={vacancy} isUnlisted={isUnlisted} />}
        </View>
        {!footer && <VacancyPills vacancy={vacancy} isNew={isNew} />}
      </Pressable>
      {footer && <View className="-mt-2 px-4 pb-4">{footer}</View>}
    </Card>
  );
}
