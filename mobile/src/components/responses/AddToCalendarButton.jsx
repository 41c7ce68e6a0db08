import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { CalendarPlusIcon } from "@/components/ui/icons";
import { useExportBooking } from "@/hooks/useExportBooking";

export function AddToCalendarButton({ response, vacancy, ...buttonProps }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useExportBooking();
  return (
    <Button
      size="small"
      icon={CalendarPlusIcon}
      label={t("booking.addToCalendar")}
      isLoading={isPending}
      onPress={() => mutate({ response, vacancy })}
      {...buttonProps}
    />
  );
}
