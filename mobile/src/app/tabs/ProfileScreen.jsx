import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AccountGroup } from "@/components/profile/AccountGroup";
import { FindingWorkGroup } from "@/components/profile/FindingWorkGroup";
import { ProfileHeader } from "@/components/profile/ProfileHeader";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { useAccount, useActiveRole } from "@/hooks/useAccount";
import { useBrowserTitle } from "@/hooks/useBrowserTitle";

export function ProfileScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const activeRole = useActiveRole();

  useBrowserTitle(t("profile.title"));

  return (
    <Screen>
      <View className="bg-header" style={{ height: insets.top }} />
      <OfflineBanner />
      {/* A bounce would open a gap between the status bar and the banner. */}
      <ScrollView bounces={false}>
        <ProfileHeader account={account} activeRole={activeRole} />
        <View className="gap-3 p-4">
          {activeRole === "locum" && <FindingWorkGroup account={account} />}
          <AccountGroup account={account} activeRole={activeRole} />
        </View>
      </ScrollView>
    </Screen>
  );
}
