import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBrowserTitle } from "@/hooks/useBrowserTitle";
import { IconButton } from "./IconButton";
import { ArrowLeftIcon, XIcon } from "./icons";
import { OfflineBanner } from "./OfflineBanner";
import { MaxFontScaleContext, Text } from "./Text";

const LEADING_ICONS = { back: ArrowLeftIcon, close: XIcon };
// The header does not scroll, so at the full text size it would fill a small phone.
const MAX_HEADER_FONT_SCALE = 1.3;

/**
 * The black header, with the Offline banner under it. `leading` is "back" or "close"; a tab has
 * neither. `right` sits beside the title, and `children` below it.
 */
export function Header({ title, leading, right, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  useBrowserTitle(title);

  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <View className="bg-header px-4" style={{ paddingTop: insets.top }}>
        <View className="min-h-16 flex-row items-center gap-1 py-2">
          {leading && (
            <IconButton
              variant="header"
              icon={LEADING_ICONS[leading]}
              label={t(`actions.${leading}`)}
              onPress={() => navigation.goBack()}
              className="-ml-2.5"
            />
          )}
          <View className="flex-1">
            {title ? (
              <Text
                role="heading"
                variant={leading ? "heading" : "title"}
                color="onHeader"
                numberOfLines={2}
              >
                {title}
              </Text>
            ) : null}
          </View>
          {right}
        </View>
        {children && <View className="-mt-1 gap-3 pb-3">{children}</View>}
      </View>
      <OfflineBanner />
    </MaxFontScaleContext>
  );
}
