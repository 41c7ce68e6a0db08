import { useTranslation } from "react-i18next";
import { RolesField } from "@/components/profile/RolesField";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { FormTextField } from "@/components/ui/FormTextField";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useProfileForm } from "@/hooks/useAccountForms";

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { control, roles, isSubmitting, submit, resetRoleField } = useProfileForm();
  return (
    <Screen background="card">
      <Header title={t("profile.edit")} leading="back" />
      <FormScrollView
        footer={<Button label={t("actions.save")} isLoading={isSubmitting} onPress={submit} />}
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t("profile.name")}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <RolesField control={control} onRoleRemoved={resetRoleField} />
        {roles.includes("locum") && (
          <FormTextField
            isOptional
            control={control}
            name="bigNumber"
            label={t("profile.bigNumber")}
            hint={t("profile.bigNumberHint")}
            inputMode="numeric"
            autoComplete="off"
          />
        )}
        {roles.includes("client") && (
          <FormTextField
            control={control}
            name="practiceName"
            label={t("profile.practiceName")}
            hint={t("profile.practiceNameHint")}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
        <FormTextField
          isOptional
          control={control}
          name="phone"
          label={t("profile.phone")}
          hint={t("profile.phoneHint")}
          inputMode="tel"
          autoComplete="tel"
        />
      </FormScrollView>
    </Screen>
  );
}
