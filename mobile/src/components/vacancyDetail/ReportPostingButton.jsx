import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ReportDialog } from "@/components/moderation/ReportDialog";
import { Button } from "@/components/ui/Button";
import { FlagIcon } from "@/components/ui/icons";

export function ReportPostingButton({ vacancy }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="ghost"
        size="small"
        className="self-center"
        icon={FlagIcon}
        label={t("vacancyDetail.report")}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ReportDialog subject={{ vacancyId: vacancy.id }} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
