import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { HouseIcon } from "@/components/ui/icons";
import { useHasHome } from "@/hooks/useHasHome";

export function HomeBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasHome = useHasHome();
  if (hasHome) return null;
  return (
    <Banner
      icon={HouseIcon}
      message={t("homeBanner.message")}
      action={{ label: t("homeBanner.action"), onPress: () => navigation.navigate("HomeLocation") }}
      className="mb-3"
    />
  );
}
