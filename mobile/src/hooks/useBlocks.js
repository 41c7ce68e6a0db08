import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { api } from "@/services/api";
import { BLOCKS_KEY } from "@/services/messageKeys";
import { showErrorToast, showToast } from "@/services/toasts";
import { useConfirm } from "./useConfirm";
import { usePagedQuery } from "./usePagedQuery";

export function useBlocks() {
  return usePagedQuery({ queryKey: BLOCKS_KEY, path: "/blocks" });
}

/** Returns `confirmBlock({ id, name })`, which asks first and resolves with true once blocked. */
export function useConfirmBlock() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();

  return ({ id, name }) =>
    confirm({
      title: t("blocks.confirmTitle", { name }),
      message: t("blocks.confirmText"),
      confirmLabel: t("blocks.block"),
      isDestructive: true,
      async action() {
        await api.put(`/blocks/${id}`);
        // A block affects vacancies, responses and conversations alike.
        queryClient.invalidateQueries();
        showToast(t("blocks.blocked", { name }));
      },
    });
}

/** A mutation of `{ id, name }`. */
export function useUnblock() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => api.delete(`/blocks/${id}`),
    onSuccess(_result, { name }) {
      showToast(t("blocks.unblocked", { name }));
      return queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });
}
