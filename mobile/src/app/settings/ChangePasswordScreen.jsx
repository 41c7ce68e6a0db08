import { PASSWORD_LENGTH_RANGE } from "@aflos/rules/limits";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormPasswordField } from "@/components/ui/FormPasswordField";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Header } from "@/components/ui/Header";
import { SmartphoneIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/Screen";
import { usePasswordForm } from "@/hooks/useAccountForms";

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { control, isSubmitting, submit } = usePasswordForm();
  return (
    <Screen background="card">
      <Header title={t("password.change")} leading="back" />
      <FormScrollView
        footer={<Button label={t("actions.save")} isLoading={isSubmitting} onPress={submit} />}
      >
        <FormPasswordField control={control} name="currentPassword" label={t("password.current")} />
        <FormPasswordField
          control={control}
          name="newPassword"
          label={t("password.new")}
          hint={t("password.hint", PASSWORD_LENGTH_RANGE)}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        <Banner tint="grey" icon={SmartphoneIcon} message={t("password.otherDevices")} />
      </FormScrollView>
    </Screen>
  );
}
