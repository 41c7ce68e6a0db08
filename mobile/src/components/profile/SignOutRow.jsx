import { useTranslation } from "react-i18next";
import { LogOutIcon } from "@/components/ui/icons";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useConfirm } from "@/hooks/useConfirm";
import { useDrafts } from "@/hooks/useDrafts";
import { useSignOut } from "@/hooks/useSignOut";

export function SignOutRow() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const draftCount = useDrafts().length;

  function confirmLosingDrafts() {
    return confirm({
      title: t("signOut.draftsTitle"),
      message: t("signOut.draftsMessage", { count: draftCount }),
      confirmLabel: t("signOut.action"),
      isDestructive: true,
    });
  }

  async function handlePress() {
    if (draftCount === 0 || (await confirmLosingDrafts())) await signOut();
  }

  return (
    <SettingsRow
      isDestructive
      icon={LogOutIcon}
      label={t("signOut.action")}
      trailingIcon={null}
      onPress={handlePress}
    />
  );
}
