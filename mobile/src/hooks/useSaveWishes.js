import { pickWishes } from "@aflos/rules/search-filters";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast } from "@/services/toasts";
import { FEED_QUERY_KEY } from "./useFeed";
import { useUpdatePreferences } from "./usePreferences";

export function useSaveWishes() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutateAsync, isPending } = useUpdatePreferences();

  async function saveWishes(filters) {
    await mutateAsync(pickWishes(filters));
    // A reset, so that the Feed never shows the previous wishes' vacancies under the new ones.
    queryClient.resetQueries({ queryKey: FEED_QUERY_KEY });
    showToast(t("wishes.saved"));
  }

  return { saveWishes, isSaving: isPending };
}
