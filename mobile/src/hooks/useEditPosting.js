import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { editPosting, invalidatePostingQueries } from "@/services/postings";
import { showToast } from "@/services/toasts";
import { usePostingForm } from "./usePostingForm";

/** Changes whenever the form's values or its locks do. */
export function getRevision({ version, positionsFilled }) {
  return `${version}-${positionsFilled}`;
}

/** The form for `original`. While it is untouched, a newer `latest` triggers `onReload`. */
export function useEditPosting({ original, latest, onReload }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  async function save(posting) {
    // A refusal usually means that the cached vacancy is outdated.
    await editPosting(original, posting).finally(() => invalidatePostingQueries(queryClient));
    showToast(t("postingForm.saved"));
  }

  const form = usePostingForm({ original, save, onSaved: () => navigation.goBack() });
  const isOutdated = getRevision(latest) !== getRevision(original) && !form.isSaving;
  const shouldReload = isOutdated && !form.isDirty;

  useEffect(() => {
    if (shouldReload) onReload();
  }, [shouldReload, onReload]);

  return { form, isOutdated };
}
