import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { openScreen } from "@/services/navigation";
import { closePosting, deletePosting, invalidatePostingQueries } from "@/services/postings";
import { showToast } from "@/services/toasts";
import { useConfirm } from "./useConfirm";

/** Close and Delete, each after a dialog that says what will happen. */
export function usePostingActions(vacancy) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const invalidateQueries = () => invalidatePostingQueries(queryClient);

  async function requestClose() {
    const isClosed = await confirm({
      title: t("postingDetail.closeTitle"),
      message: t("postingDetail.closeMessage", { count: vacancy.positionsFilled }),
      confirmLabel: t("postingDetail.closeConfirm"),
      action: () => closePosting(vacancy).finally(invalidateQueries),
    });
    if (isClosed) showToast(t("postingDetail.closed"));
  }

  async function requestDelete() {
    const isDeleted = await confirm({
      title: t("postingDetail.deleteTitle"),
      message: t("postingDetail.deleteMessage"),
      confirmLabel: t("postingDetail.deleteConfirm"),
      isDestructive: true,
      action: () => deletePosting(vacancy).finally(invalidateQueries),
    });
    if (!isDeleted) return;
    showToast(t("postingDetail.deleted"));
    openScreen("MyPostings");
  }

  return { requestClose, requestDelete };
}
