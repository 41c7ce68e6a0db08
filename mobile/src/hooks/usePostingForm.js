import { EMPTY_FORM_VALUES, toFormValues, validateFormValues } from "@aflos/rules/posting-form";
import { proposeEnd, proposeStart } from "@aflos/rules/usual-hours";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { showErrorToast } from "@/services/toasts";
import { useScrollToField } from "./useScrollToField";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

const FIELD_NAMES = Object.keys(EMPTY_FORM_VALUES);
const TIME_FIELD_NAMES = ["startAt", "endAt"];

/** Returns `[fieldName, error]` pairs in the form's order. `sentences` is keyed by API field. */
function listFieldErrors(sentences = {}) {
  const messages = { ...sentences, location: sentences.locationText };
  return FIELD_NAMES.filter((name) => messages[name]).map((name) => [
    name,
    { type: "validate", message: messages[name] },
  ]);
}

/** Proposes a type's usual hours for the times that the user has not set. */
function useTimeProposals(form, hasInitialTimes) {
  const userSetTimes = useRef(new Set(hasInitialTimes ? TIME_FIELD_NAMES : []));

  function proposeTime(name, wallTime) {
    if (!userSetTimes.current.has(name)) form.setValue(name, wallTime, { shouldDirty: true });
  }

  function updateTimes() {
    const type = form.getValues("type");
    if (type) proposeTime("startAt", proposeStart(type, new Date()));
    const start = form.getValues("startAt");
    if (type && start) proposeTime("endAt", proposeEnd(type, start));

    const hasBothTimes = form.getValues(TIME_FIELD_NAMES).every(Boolean);
    if (hasBothTimes || form.formState.isSubmitted) form.trigger(TIME_FIELD_NAMES);
  }

  function setTime(name, wallTime) {
    userSetTimes.current.add(name);
    form.setValue(name, wallTime, { shouldDirty: true });
    updateTimes();
  }

  return { setTime, updateTimes };
}

/**
 * The form of Post shift and Edit. `original` is the stored vacancy of an edit.
 * `save(posting)` may reject with a RequestError; `onSaved` leaves the screen.
 */
export function usePostingForm({ original, initialPosting = original, save, onSaved }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const { scrollToField, ...scrollRefs } = useScrollToField();
  const form = useForm({
    defaultValues: initialPosting ? toFormValues(initialPosting, i18n.language) : EMPTY_FORM_VALUES,
    // Focus would open the keyboard, and the pickers cannot take it.
    shouldFocusError: false,
    resolver(values) {
      const { posting, sentences } = validateFormValues(values, { original, now: new Date(), t });
      return { values: posting ?? {}, errors: Object.fromEntries(listFieldErrors(sentences)) };
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  // Stays true while the screen slides away.
  const isSaving = isSubmitting || isSaved;
  // An in-flight request cannot be discarded, so leaving then asks nothing.
  const { allowLeaving } = useUnsavedChangesGuard(isDirty && !isSaving);
  const timeHandlers = useTimeProposals(form, Boolean(initialPosting));

  function showSaveError(error) {
    const fieldErrors = listFieldErrors(error.fields);
    if (fieldErrors.length === 0) return showErrorToast(error);
    for (const [name, fieldError] of fieldErrors) form.setError(name, fieldError);
    scrollToFirstError(Object.fromEntries(fieldErrors));
  }

  function scrollToFirstError(errors) {
    scrollToField(FIELD_NAMES.find((name) => errors[name]));
  }

  async function saveAndLeave(posting) {
    try {
      await save(posting);
    } catch (error) {
      return showSaveError(error);
    }
    setIsSaved(true);
    allowLeaving();
    if (navigation.isFocused()) onSaved();
  }

  function submit() {
    Keyboard.dismiss();
    return form.handleSubmit(saveAndLeave, scrollToFirstError)();
  }

  return {
    ...scrollRefs,
    ...timeHandlers,
    control: form.control,
    original,
    isDirty,
    isSaving,
    submit,
  };
}
