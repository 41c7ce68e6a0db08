import { getTownName } from "@aflos/rules/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { TriangleAlertIcon } from "@/components/ui/icons";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { ShiftTypeIcon } from "@/components/ui/ShiftTypeIcon";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";

const COLLAPSED_ROW_COUNT = 5;

function BookingRow({ booking }) {
  const { formatShiftPeriod } = useFormats();
  return (
    <View className="flex-row items-center gap-3 py-3">
      <ShiftTypeIcon type={booking.type} size={40} />
      <View className="flex-1">
        <Text variant="label">{formatShiftPeriod(booking)}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {`${booking.counterpartName} · ${getTownName(booking.locationText)}`}
        </Text>
      </View>
    </View>
  );
}

/** `bookings` holds the first of the `bookingCount` bookings that a deletion would cancel. */
export function ComingBookings({ bookings, bookingCount }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownBookings = isExpanded ? bookings : bookings.slice(0, COLLAPSED_ROW_COUNT);
  const collapsedCount = bookings.length - shownBookings.length;
  const unlistedCount = bookingCount - bookings.length;
  return (
    <View className="gap-3">
      <Banner
        tint="red"
        icon={TriangleAlertIcon}
        title={t("deleteAccount.bookingsTitle", { count: bookingCount })}
        message={t("deleteAccount.bookingsText")}
      />
      <SettingsGroup>
        {shownBookings.map((booking) => (
          <BookingRow key={booking.responseId} booking={booking} />
        ))}
        {collapsedCount > 0 && (
          <Button
            variant="ghost"
            size="small"
            label={t("deleteAccount.showMore", { count: collapsedCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isExpanded && unlistedCount > 0 && (
          <Text variant="secondary" className="py-3 text-center">
            {t("deleteAccount.moreBookings", { count: unlistedCount })}
          </Text>
        )}
      </SettingsGroup>
    </View>
  );
}
