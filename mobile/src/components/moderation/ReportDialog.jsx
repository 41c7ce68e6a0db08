import { MAX_REASON_LENGTH } from "@aflos/rules/limits";
import { REPORT_REASONS } from "@aflos/rules/schemas/moderation";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Field, FieldError } from "@/components/ui/Field";
import { FormTextField } from "@/components/ui/FormTextField";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { useReportForm } from "@/hooks/useReportForm";
import { joinClasses } from "@/utils/joinClasses";

function ReasonOption({ label, isSelected, onPress }) {
  return (
    <Toggle
      role="radio"
      isChecked={isSelected}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <View
        className={joinClasses(
          "h-[22px] w-[22px] rounded-full",
          isSelected ? "border-[7px] border-primary" : "border-2 border-field",
        )}
      />
      <Text className="flex-1">{label}</Text>
    </Toggle>
  );
}

/** Open while it is rendered. `subject` is `{ conversationId }` or `{ vacancyId }`. */
export function ReportDialog({ subject, onClose }) {
  const { t } = useTranslation();
  const { form, submit, isSending, errorMessage } = useReportForm(subject, onClose);
  const { field, fieldState } = useController({ control: form.control, name: "reason" });

  function closeUnlessTyped() {
    if (!isSending && form.getValues("explanation") === "") onClose();
  }

  return (
    <Dialog
      title={t("report.title", { context: subject.conversationId ? "conversation" : "posting" })}
      message={t("report.intro")}
      onClose={closeUnlessTyped}
      actions={
        <>
          <Button label={t("report.submit")} isLoading={isSending} onPress={submit} />
          <Button
            label={t("actions.cancel")}
            variant="secondary"
            disabled={isSending}
            onPress={onClose}
          />
        </>
      }
    >
      <Field label={t("report.reasonLabel")} error={fieldState.error && t("report.reasonRequired")}>
        <View role="radiogroup" aria-label={t("report.reasonLabel")}>
          {REPORT_REASONS.map((reason) => (
            <ReasonOption
              key={reason}
              label={t(`reportReason.${reason}`)}
              isSelected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </View>
      </Field>
      <FormTextField
        control={form.control}
        name="explanation"
        label={t("report.explanationLabel")}
        isOptional={field.value !== "other"}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
      <FieldError message={errorMessage} />
    </Dialog>
  );
}
