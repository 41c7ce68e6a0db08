import { DEFAULT_FILTERS, pickWishes } from "@aflos/rules/search-filters";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { showErrorToast } from "@/services/toasts";
import { useFilterForm } from "./useFilterForm";
import { useSaveWishes } from "./useSaveWishes";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

export function useWishesForm(preferences) {
  const navigation = useNavigation();
  const { saveWishes, isSaving } = useSaveWishes();
  // Only the changes are state, so that a cached copy of `preferences` can still be refreshed.
  const [changes, setChanges] = useState({});
  const filters = useMemo(
    () => ({ ...DEFAULT_FILTERS, ...pickWishes(preferences), ...changes }),
    [preferences, changes],
  );
  const form = useFilterForm(filters, (newChanges) =>
    setChanges((current) => ({ ...current, ...newChanges })),
  );
  const { allowLeaving } = useUnsavedChangesGuard(
    JSON.stringify(pickWishes(filters)) !== JSON.stringify(pickWishes(preferences)),
  );

  async function saveAndLeave() {
    try {
      await saveWishes(filters);
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { form, saveAndLeave, isSaving };
}
