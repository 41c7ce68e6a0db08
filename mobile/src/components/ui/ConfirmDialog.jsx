import { countCharacters } from "@aflos/rules/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage, showErrorToast } from "@/services/toasts";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { TextField } from "./TextField";

/** The dialog of useConfirm, which describes the props. `onSettle` receives the outcome. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  field,
  action,
  onSettle,
}) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [fieldError, setFieldError] = useState();
  const [isPending, setIsPending] = useState(false);

  function handleFailure(error) {
    if (field) {
      setFieldError(Object.values(error.fields ?? {})[0] ?? getErrorMessage(error));
      setIsPending(false);
    } else {
      showErrorToast(error);
      onSettle(false);
    }
  }

  async function runAction() {
    const length = countCharacters(text);
    if (field && !field.isOptional && length === 0) return setFieldError(t("validation.required"));
    // TextField already shows this error.
    if (length > field?.maxCharacters) return;

    setIsPending(true);
    try {
      await action?.(text);
      onSettle(true);
    } catch (error) {
      handleFailure(error);
    }
  }

  // A stray tap beside the dialog must not discard typed text.
  function cancelUnlessTyped() {
    if (!isPending && text === "") onSettle(false);
  }

  function changeText(newText) {
    setText(newText);
    setFieldError(undefined);
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={cancelUnlessTyped}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isPending}
            onPress={runAction}
          />
          <Button
            label={cancelLabel ?? t("actions.cancel")}
            variant="secondary"
            disabled={isPending}
            onPress={() => onSettle(false)}
          />
        </>
      }
    >
      {field && (
        <TextField multiline value={text} onChangeText={changeText} error={fieldError} {...field} />
      )}
    </Dialog>
  );
}
