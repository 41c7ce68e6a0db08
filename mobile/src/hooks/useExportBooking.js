import { toDutchDate } from "@aflos/rules/time";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { api } from "@/services/api";
import { showErrorToast } from "@/services/toasts";

/** A mutation of `{ response, vacancy }` that hands the booking's .ics file to the platform. */
export function useExportBooking() {
  const { fileExporter } = useServices();
  return useMutation({
    mutationFn: async ({ response, vacancy }) =>
      fileExporter.exportFile({
        name: `aflos-${toDutchDate(vacancy.startAt)}.ics`,
        mimeType: "text/calendar",
        uti: "com.apple.ical.ics",
        content: await api.get(`/responses/${response.id}/booking.ics`),
      }),
    onError: showErrorToast,
  });
}
