import { isActive } from "@aflos/rules/postings";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PostingForm } from "@/components/postings/PostingForm";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { LockIcon, TriangleAlertIcon } from "@/components/ui/icons";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { getRevision, useEditPosting } from "@/hooks/useEditPosting";
import { useNow } from "@/hooks/useNow";
import { useOwnPosting } from "@/hooks/useOwnPosting";

function EditForm({ original, latest, onReload }) {
  const { t } = useTranslation();
  const { form, isOutdated } = useEditPosting({ original, latest, onReload });
  const notice = isOutdated && (
    <Banner
      tint="amber"
      icon={TriangleAlertIcon}
      message={t("postingForm.outdated")}
      action={{ label: t("postingForm.reload"), onPress: onReload }}
    />
  );
  return <PostingForm form={form} notice={notice} />;
}

/** Holds the version being edited, so that a refetch never replaces what the user typed. */
function PostingEditor({ latest }) {
  const { t } = useTranslation();
  const now = useNow();
  const [original, setOriginal] = useState(latest);
  if (!isActive(latest, now)) {
    return (
      <EmptyState
        icon={LockIcon}
        title={t("postingForm.inactiveTitle")}
        message={t("postingForm.inactiveMessage")}
      />
    );
  }
  return (
    <EditForm
      key={getRevision(original)}
      original={original}
      latest={latest}
      onReload={() => setOriginal(latest)}
    />
  );
}

export function EditPostingScreen({ route }) {
  const { t } = useTranslation();
  const query = useOwnPosting(route.params.vacancyId);
  return (
    <Screen background="card">
      <Header leading="close" title={t("postingForm.editTitle")} />
      <QueryView query={query}>{(vacancy) => <PostingEditor latest={vacancy} />}</QueryView>
    </Screen>
  );
}
