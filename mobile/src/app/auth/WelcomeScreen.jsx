import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LanguageSwitch } from "@/components/auth/LanguageSwitch";
import { Button } from "@/components/ui/Button";
import { BellRingIcon, HandshakeIcon } from "@/components/ui/icons";
import { InfoRow } from "@/components/ui/InfoRow";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useBrowserTitle } from "@/hooks/useBrowserTitle";
import { openSignInFlow } from "@/services/accountPages";

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useBrowserTitle(null);

  async function createAccount() {
    const { type } = await openSignInFlow("/sign-up");
    if (type === "success") navigation.navigate("SignIn");
  }

  return (
    <Screen background="header">
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}>
        <View className="items-end px-4 py-2.5">
          <LanguageSwitch />
        </View>
        <View className="grow items-center justify-center gap-3 px-6 pb-12 pt-4">
          <Logo color="onHeader" />
          <Text variant="heading" weight="normal" color="onHeaderMuted" className="text-center">
            {t("welcome.tagline")}
          </Text>
        </View>
        <View
          className="rounded-t-[48px] bg-card px-6 pt-7"
          style={{ paddingBottom: insets.bottom }}
        >
          <InfoRow
            icon={BellRingIcon}
            title={t("welcome.alertsTitle")}
            description={t("welcome.alertsText")}
          />
          <InfoRow
            icon={HandshakeIcon}
            title={t("welcome.directTitle")}
            description={t("welcome.directText")}
          />
          <View className="gap-3 pb-7 pt-5">
            <Button label={t("welcome.signIn")} onPress={() => navigation.navigate("SignIn")} />
            <Button
              variant="secondary"
              label={t("welcome.createAccount")}
              onPress={createAccount}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
