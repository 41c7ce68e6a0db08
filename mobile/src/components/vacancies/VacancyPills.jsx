import { hasEnded, hasStarted } from "@aflos/rules/time";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckIcon, ClockIcon, TriangleAlertIcon } from "@/components/ui/icons";
import { Pill } from "@/components/ui/Pill";
import { useNow } from "@/hooks/useNow";

export function VacancyPills({ vacancy, isNew }) {
  const { t } = useTranslation();
  const now = useNow();
  const isInProgress = hasStarted(vacancy, now) && !hasEnded(vacancy, now);
  const pills = [
    isNew && !vacancy.responded && { name: "new", tint: "amber" },
    vacancy.responded && { name: "responded", tint: "green", icon: CheckIcon },
    isInProgress && { name: "started", tint: "grey", icon: ClockIcon },
    vacancy.overlapsBooking && { name: "overlap", tint: "red", icon: TriangleAlertIcon },
  ].filter(Boolean);

  if (pills.length === 0) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {pills.map(({ name, tint, icon }) => (
        <Pill key={name} label={t(`vacancyCard.${name}`)} tint={tint} icon={icon} />
      ))}
    </View>
  );
}
