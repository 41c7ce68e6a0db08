import { toDutchDate } from "@aflos/rules/time";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";
import { fetchDataExport, fetchDeletionPreview } from "@/services/account";
import { showErrorToast } from "@/services/toasts";

export function useDownloadData() {
  const { t } = useTranslation();
  const { fileExporter } = useServices();
  return useMutation({
    async mutationFn() {
      const data = await fetchDataExport();
      await fileExporter.exportFile({
        name: t("privacy.fileName", { date: toDutchDate(data.exportedAt) }),
        mimeType: "application/json",
        uti: "public.json",
        content: JSON.stringify(data, null, 2),
      });
    },
    onError: showErrorToast,
  });
}

export function useDeletionPreview() {
  return useQuery({
    // Under "responses", so that a live event about a new booking refreshes it.
    queryKey: ["responses", "deletion-preview"],
    queryFn: fetchDeletionPreview,
    // Never cached: an old copy could hide a booking that the deletion would cancel.
    gcTime: 0,
    meta: { persist: false },
  });
}
