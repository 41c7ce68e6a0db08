import { useTranslation } from "react-i18next";
import { DraftNotice } from "@/components/postings/DraftNotice";
import { PostingForm } from "@/components/postings/PostingForm";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { usePostShift } from "@/hooks/usePostShift";

export function PostShiftScreen({ route }) {
  const { t } = useTranslation();
  const { form, editedDraft } = usePostShift(route.params?.draftId);
  const refusal = editedDraft?.refusal;
  return (
    <Screen background="card">
      <Header
        leading="close"
        title={t(editedDraft ? "drafts.editTitle" : "postingForm.postTitle")}
      />
      <PostingForm form={form} notice={refusal && <DraftNotice refusal={refusal} />} />
    </Screen>
  );
}
