import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { isRefusal, publishDraft } from "@/contexts/draftLifecycle";
import { removeDraft, saveDraft, setOpenDraftId } from "@/contexts/draftStore";
import { openScreen } from "@/services/navigation";
import { invalidatePostingQueries } from "@/services/postings";
import { showToast } from "@/services/toasts";
import { createUniqueId } from "@/utils/createUniqueId";
import { useDrafts } from "./useDrafts";
import { usePostingForm } from "./usePostingForm";

/** The form for a new shift, or for the draft `editedDraftId`. */
export function usePostShift(editedDraftId) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const drafts = useDrafts();
  const [editedDraft] = useState(() => drafts.find(({ id }) => id === editedDraftId));
  const [draftId] = useState(() => editedDraft?.id ?? createUniqueId());

  useEffect(() => {
    setOpenDraftId(draftId);
    return () => setOpenDraftId(null);
  }, [draftId]);

  async function publish(posting) {
    const draft = { id: draftId, posting };
    // Stored before it is sent, so that it survives the app being killed during the request.
    await saveDraft(draft);
    try {
      await publishDraft(draft);
      invalidatePostingQueries(queryClient);
      showToast(t("postingForm.published"));
    } catch (error) {
      if (isRefusal(error) && !editedDraft) removeDraft(draftId);
      const isServerUnavailable = error.isConnectionFailure || error.status >= 500;
      if (!isServerUnavailable) throw error;
      showToast(t("drafts.saved"), { type: "info" });
    }
  }

  const form = usePostingForm({
    initialPosting: editedDraft?.posting,
    save: publish,
    onSaved: () => openScreen("MyPostings"),
  });
  return { form, editedDraft };
}
