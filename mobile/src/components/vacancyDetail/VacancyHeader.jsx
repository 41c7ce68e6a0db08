import { countPositionsLeft, isOpen } from "@aflos/rules/vacancy-status";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Header } from "@/components/ui/Header";
import { ShiftTypeIcon } from "@/components/ui/ShiftTypeIcon";
import { Text } from "@/components/ui/Text";
import { useBrowserTitle } from "@/hooks/useBrowserTitle";
import { useFormats } from "@/hooks/useFormats";
import { useNow } from "@/hooks/useNow";
import { ShareVacancyButton } from "./ShareVacancyButton";

function KeyFigure({ value, label }) {
  return (
    <View accessible>
      <Text variant="figure" color="onHeader">
        {value}
      </Text>
      <Text variant="detail" color="onHeaderMuted">
        {label}
      </Text>
    </View>
  );
}

function PositionsFigure({ vacancy }) {
  const { t } = useTranslation();
  const now = useNow();
  const { positions } = vacancy;
  if (!isOpen(vacancy, now)) {
    return (
      <KeyFigure
        value={positions}
        label={t("vacancyDetail.positionsTotal", { count: positions })}
      />
    );
  }
  return (
    <KeyFigure
      value={t("vacancyDetail.positions", { left: countPositionsLeft(vacancy), positions })}
      label={t("vacancyDetail.positionsLeft", { count: positions })}
    />
  );
}

function KeyFigures({ vacancy }) {
  const { t } = useTranslation();
  const { formatEuros, formatShiftHours, formatTotalPay, formatDistance } = useFormats();
  const { ratePerHour, distanceKm } = vacancy;
  return (
    <View className="flex-row flex-wrap justify-between gap-2 pb-1.5 pt-1">
      <KeyFigure value={formatEuros(ratePerHour)} label={t("vacancyDetail.perHour")} />
      <KeyFigure
        value={formatShiftHours(vacancy)}
        label={t("units.totalPay", { amount: formatTotalPay(vacancy) })}
      />
      {Number.isInteger(distanceKm) && (
        <KeyFigure value={formatDistance(distanceKm)} label={t("vacancyDetail.fromHome")} />
      )}
      <PositionsFigure vacancy={vacancy} />
    </View>
  );
}

export function VacancyHeader({ vacancy }) {
  const { t } = useTranslation();
  const title = t(`shiftTitle.${vacancy.type}`);
  useBrowserTitle(title);

  return (
    <Header leading="back" right={!vacancy.removed && <ShareVacancyButton vacancy={vacancy} />}>
      <View className="flex-row items-center gap-3.5">
        <ShiftTypeIcon type={vacancy.type} size={52} />
        <View className="flex-1">
          <Text role="heading" variant="title" color="onHeader">
            {title}
          </Text>
          <Text variant="label" weight="normal" color="onHeaderMuted" numberOfLines={1}>
            {vacancy.practiceName ?? t("user.deleted")}
          </Text>
        </View>
      </View>
      <KeyFigures vacancy={vacancy} />
    </Header>
  );
}
