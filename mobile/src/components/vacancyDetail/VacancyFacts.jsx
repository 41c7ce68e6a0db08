import { isBooking } from "@aflos/rules/response-moves";
import { hasEnded, hasStarted } from "@aflos/rules/time";
import { isOpen } from "@aflos/rules/vacancy-status";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/Icon";
import {
  CalendarCheckIcon,
  CalendarIcon,
  ChevronRightIcon,
  MapPinIcon,
  TriangleAlertIcon,
} from "@/components/ui/icons";
import { InfoRow } from "@/components/ui/InfoRow";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { useFormats } from "@/hooks/useFormats";

function describeStart(vacancy, t, { now, formatTimeUntil }) {
  if (hasEnded(vacancy, now)) return t("vacancyDetail.ended");
  if (hasStarted(vacancy, now)) return t("vacancyDetail.started");
  return t("vacancyDetail.starts", { time: formatTimeUntil(vacancy.startAt) });
}

function AvailabilityRow({ vacancy: { overlapsBooking, overlappingShift } }) {
  const { t } = useTranslation();
  const { formatShiftPeriod } = useFormats();
  const navigation = useNavigation();

  if (!overlapsBooking) {
    return (
      <InfoRow
        icon={CalendarCheckIcon}
        title={t("vacancyDetail.free")}
        description={t("vacancyDetail.noOverlap")}
      />
    );
  }
  const warning = { icon: TriangleAlertIcon, color: "error", title: t("responseObstacle.overlap") };
  if (!overlappingShift) return <InfoRow {...warning} />;
  return (
    <Pressable
      role="link"
      className="active:opacity-60"
      onPress={() => navigation.push("VacancyDetail", { vacancyId: overlappingShift.id })}
    >
      <InfoRow
        {...warning}
        description={formatShiftPeriod(overlappingShift)}
        right={<Icon icon={ChevronRightIcon} size={18} color="field" />}
      />
    </Pressable>
  );
}

export function VacancyFacts({ vacancy, isLocumView }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { distanceKm, response } = vacancy;
  const isBooked = Boolean(response) && isBooking(response);
  return (
    <SettingsGroup>
      <InfoRow
        icon={CalendarIcon}
        title={formats.formatFullShiftPeriod(vacancy)}
        description={describeStart(vacancy, t, formats)}
      />
      <InfoRow
        icon={MapPinIcon}
        title={vacancy.locationText}
        description={
          Number.isInteger(distanceKm) &&
          t("vacancyDetail.straightLine", { distance: formats.formatDistance(distanceKm) })
        }
      />
      {isLocumView && !isBooked && isOpen(vacancy, formats.now) && (
        <AvailabilityRow vacancy={vacancy} />
      )}
    </SettingsGroup>
  );
}
