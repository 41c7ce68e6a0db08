import {
  accountDeletionSchema,
  passwordChangeSchema,
  profileSchema,
} from "@aflos/rules/schemas/accounts";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { changePassword, deleteAccount } from "@/services/account";
import { showToast } from "@/services/toasts";
import { useAccount } from "./useAccount";
import { useConfirm } from "./useConfirm";
import { showSubmitError, useSchemaForm } from "./useSchemaForm";
import { useSignOut } from "./useSignOut";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";
import { useUpdateAccount } from "./useUpdateAccount";

const FIELD_BY_ROLE = { locum: "bigNumber", client: "practiceName" };

function getProfileValues({ displayName, roles, bigNumber, practiceName, phone }) {
  return {
    displayName,
    roles,
    bigNumber: bigNumber ?? "",
    practiceName: practiceName ?? "",
    phone: phone ?? "",
  };
}

export function useProfileForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(profileSchema, { defaultValues: getProfileValues(useAccount()) });
  const { control, formState } = form;
  const { isDirty, dirtyFields, isSubmitting } = formState;
  const roles = useWatch({ control, name: "roles" });
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);
  const update = useUpdateAccount();

  async function saveProfile(profile) {
    // Only the edited fields, so that a change made on another device survives.
    const changes = Object.entries(profile).filter(([name]) => dirtyFields[name]);
    try {
      await update.mutateAsync(Object.fromEntries(changes));
      showToast(t("profile.saved"));
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      // The only 422 is the refusal to drop a role that is in use.
      showSubmitError(form, error.status === 422 ? { fields: { roles: error.message } } : error);
    }
  }

  return {
    control,
    roles,
    isSubmitting,
    submit: form.handleSubmit(saveProfile),
    // A role's field is hidden with the role, so it must not keep an invalid value.
    resetRoleField: (role) => form.resetField(FIELD_BY_ROLE[role]),
  };
}

export function usePasswordForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(passwordChangeSchema, {
    defaultValues: { currentPassword: "", newPassword: "" },
  });

  async function savePassword(passwords) {
    try {
      await changePassword(passwords);
      showToast(t("password.changed"));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showSubmitError(form, error);
    }
  }

  const { control, formState } = form;
  return { control, isSubmitting: formState.isSubmitting, submit: form.handleSubmit(savePassword) };
}

export function useDeletionForm() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const deletion = useMutation({ mutationFn: deleteAccount });
  const form = useSchemaForm(accountDeletionSchema, { defaultValues: { password: "" } });

  async function confirmDeletion({ password }) {
    Keyboard.dismiss();
    const isConfirmed = await confirm({
      title: t("deleteAccount.confirmTitle"),
      message: t("deleteAccount.confirmMessage"),
      confirmLabel: t("deleteAccount.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync({ password });
      await signOut();
      showToast(t("deleteAccount.deleted"));
    } catch (error) {
      showSubmitError(form, error);
    }
  }

  return {
    control: form.control,
    isDeleting: deletion.isPending,
    submit: form.handleSubmit(confirmDeletion),
  };
}
