import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useUnblock } from "@/hooks/useBlocks";

/** `user` is `{ id, name }`. */
export function UnblockButton({ user, ...buttonProps }) {
  const { t } = useTranslation();
  const unblock = useUnblock();
  return (
    <Button
      variant="secondary"
      label={t("blocks.unblock")}
      aria-label={t("blocks.unblockUser", { name: user.name })}
      isLoading={unblock.isPending}
      onPress={() => unblock.mutate(user)}
      {...buttonProps}
    />
  );
}
