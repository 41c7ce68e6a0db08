import { useTranslation } from "react-i18next";
import { showToast } from "@/services/toasts";
import { describeMove } from "@/utils/moveDialogs";
import { useConfirm } from "./useConfirm";
import { useFormats } from "./useFormats";
import { useMoveMutation } from "./useMoveMutation";

/**
 * Returns `requestMove(move, { response, vacancy, locumName })` for "accept", "decline", "release"
 * and "withdraw". It explains the move in a dialog, and resolves with whether the move was made.
 */
export function useResponseMove() {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const { mutateAsync } = useMoveMutation();

  return async function requestMove(move, subject) {
    const { successMessage, ...dialog } = describeMove(move, subject, { t, formats });
    const isCompleted = await confirm({
      ...dialog,
      action: (reason) => mutateAsync({ move, responseId: subject.response.id, reason }),
    });
    if (isCompleted) showToast(successMessage);
    return isCompleted;
  };
}
