import { useTranslation } from "react-i18next";
import { LockIcon, MessageCircleIcon, UndoIcon, UserRoundXIcon } from "@/components/ui/icons";
import { InfoRow } from "@/components/ui/InfoRow";
import { SettingsGroup } from "@/components/ui/SettingsGroup";

export function DeletionEffects({ activePostingCount }) {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t("deleteAccount.warning")}>
      <InfoRow
        icon={UserRoundXIcon}
        title={t("deleteAccount.profileTitle")}
        description={t("deleteAccount.profileText")}
      />
      {activePostingCount > 0 && (
        <InfoRow
          icon={LockIcon}
          title={t("deleteAccount.postingsTitle", { count: activePostingCount })}
          description={t("deleteAccount.postingsText")}
        />
      )}
      <InfoRow
        icon={UndoIcon}
        title={t("deleteAccount.responsesTitle")}
        description={t("deleteAccount.responsesText")}
      />
      <InfoRow
        icon={MessageCircleIcon}
        title={t("deleteAccount.messagesTitle")}
        description={t("deleteAccount.messagesText")}
      />
    </SettingsGroup>
  );
}
