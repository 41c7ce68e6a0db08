import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LanguageSwitch } from "@/components/auth/LanguageSwitch";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormPasswordField } from "@/components/ui/FormPasswordField";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { FormTextField } from "@/components/ui/FormTextField";
import { Header } from "@/components/ui/Header";
import { CircleAlertIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSignInForm } from "@/hooks/useSignInForm";
import { openSignInFlow } from "@/services/accountPages";

function SignInNotice({ failureMessage, hasSessionExpired, onRetry }) {
  const { t } = useTranslation();
  if (failureMessage) {
    return (
      <Banner
        role="alert"
        tint="red"
        icon={CircleAlertIcon}
        message={failureMessage}
        action={{ label: t("actions.retry"), onPress: onRetry }}
      />
    );
  }
  return hasSessionExpired ? <Banner message={t("signIn.sessionExpired")} /> : null;
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, ...notice } = useSignInForm();
  // The form's setFocus is deferred, so an auto-typed password would start in the e-mail field.
  const passwordRef = useRef(null);
  const actions = (
    <>
      <Button label={t("signIn.submit")} isLoading={isSubmitting} onPress={submit} />
      <Button
        variant="ghost"
        size="small"
        label={t("welcome.createAccount")}
        onPress={() => openSignInFlow("/sign-up")}
      />
    </>
  );

  return (
    <Screen background="card">
      <Header leading="back" right={<LanguageSwitch />} />
      <FormScrollView footer={actions}>
        <View className="gap-1 pb-2 pt-4">
          <Text role="heading" variant="display">
            {t("signIn.title")}
          </Text>
          <Text color="muted">{t("signIn.subtitle")}</Text>
        </View>
        <SignInNotice {...notice} onRetry={submit} />
        <FormTextField
          control={control}
          name="email"
          label={t("signIn.email")}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <FormPasswordField
          ref={passwordRef}
          control={control}
          name="password"
          label={t("signIn.password")}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Button
          variant="ghost"
          size="small"
          label={t("signIn.forgotPassword")}
          onPress={() => openSignInFlow("/reset-password")}
          className="-mr-3 -mt-2 self-end"
        />
      </FormScrollView>
    </Screen>
  );
}
