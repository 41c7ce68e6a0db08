import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PencilIcon, TrashIcon } from "@/components/ui/icons";
import { discardDraft } from "@/contexts/draftLifecycle";
import { useConfirm } from "@/hooks/useConfirm";
import { DraftNotice } from "./DraftNotice";
import { PostingSummary } from "./PostingSummary";

export function DraftCard({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  function requestDiscard() {
    confirm({
      title: t("drafts.discardTitle"),
      message: t(
        draft.refusal?.vacancyId ? "drafts.discardChangesMessage" : "drafts.discardMessage",
      ),
      confirmLabel: t("drafts.discardConfirm"),
      isDestructive: true,
      action: () => discardDraft(draft),
    });
  }

  return (
    <Card className="gap-3">
      <PostingSummary posting={draft.posting} />
      <DraftNotice refusal={draft.refusal} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="small"
          icon={TrashIcon}
          label={t("drafts.discard")}
          onPress={requestDiscard}
          className="flex-1"
        />
        <Button
          variant={draft.refusal ? "primary" : "secondary"}
          size="small"
          icon={PencilIcon}
          label={t("postingDetail.edit")}
          onPress={() => navigation.navigate("PostShift", { draftId: draft.id })}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
