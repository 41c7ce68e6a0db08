import { newReportSchema } from "@aflos/rules/schemas/moderation";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { api } from "@/services/api";
import { getErrorMessage, showToast } from "@/services/toasts";
import { useSchemaForm } from "./useSchemaForm";

/** `subject` is `{ conversationId }` or `{ vacancyId }`. */
export function useReportForm(subject, onSent) {
  const { t } = useTranslation();
  const form = useSchemaForm(newReportSchema, { defaultValues: { ...subject, explanation: "" } });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (report) => api.post("/reports", report),
    onSuccess() {
      onSent();
      showToast(t("report.sent"));
    },
  });

  return {
    form,
    submit: form.handleSubmit((report) => mutate(report)),
    isSending: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
