import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { TriangleAlertIcon } from "@/components/ui/icons";
import { useMoveMutation } from "@/hooks/useMoveMutation";
import { showErrorToast, showToast } from "@/services/toasts";
import { TermChanges } from "./TermChanges";

export function ConfirmTermsBanner({ vacancy }) {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useMoveMutation();
  const { response, confirmedTerms, version } = vacancy;

  function confirmTerms() {
    mutateAsync({ move: "confirm", responseId: response.id, version }).then(
      () => showToast(t("changedTerms.confirmed")),
      showErrorToast,
    );
  }

  return (
    <Banner
      tint="amber"
      icon={TriangleAlertIcon}
      title={t("changedTerms.title")}
      message={t("changedTerms.message")}
    >
      {confirmedTerms && <TermChanges previous={confirmedTerms} current={vacancy} />}
      <Button
        size="small"
        className="mb-1 mt-2"
        label={t("changedTerms.confirm")}
        isLoading={isPending}
        onPress={confirmTerms}
      />
    </Banner>
  );
}
