import { getTownName } from "@aflos/rules/text";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { PencilIcon } from "@/components/ui/icons";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { setActiveRole } from "@/contexts/sessionStore";
import { useBadges } from "@/hooks/useBadges";

function describeAccount({ practiceName, homeText, bigNumber }, role, t) {
  if (role === "client") return practiceName;
  const town = homeText ? getTownName(homeText) : t("role.locum");
  return bigNumber ? `${town} · ${t("profile.bigNumberValue", { bigNumber })}` : town;
}

function RoleSwitch({ activeRole }) {
  const { t } = useTranslation();
  const { newResponses } = useBadges();
  const options = [
    { value: "locum", label: t("role.locum") },
    { value: "client", label: t("role.client"), count: newResponses },
  ];
  return (
    <Segments
      label={t("profile.activeRole")}
      options={options}
      value={activeRole}
      onChange={setActiveRole}
      className="mt-3.5"
    />
  );
}

export function ProfileHeader({ account, activeRole }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="border-b border-hairline bg-card">
      <View className="h-20 bg-header" />
      <View className="-mt-11 px-4 pb-4">
        <View className="-ml-1 self-start rounded-full bg-card p-1">
          <Avatar name={account.displayName} size={84} />
        </View>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text role="heading" variant="title">
              {account.displayName}
            </Text>
            <Text variant="secondary">{describeAccount(account, activeRole, t)}</Text>
          </View>
          <IconButton
            variant="primary"
            icon={PencilIcon}
            iconSize={19}
            label={t("profile.edit")}
            onPress={() => navigation.navigate("EditProfile")}
          />
        </View>
        {account.roles.length > 1 && <RoleSwitch activeRole={activeRole} />}
      </View>
    </View>
  );
}
