import { setStringAsync } from "expo-clipboard";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/services/toasts";
import { splitLinks } from "@/utils/textLinks";

function TextLink({ href, ...textProps }) {
  const { t } = useTranslation();
  const openLink = () =>
    Linking.openURL(href).catch(() => showToast(t("thread.linkFailed"), { type: "error" }));
  const linkProps = Platform.select({
    web: { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } },
    default: { onPress: openLink },
  });
  return <Text role="link" className="underline" {...linkProps} {...textProps} />;
}

/** A message's text with tappable links. A long press copies it; a browser selects text itself. */
export function MessageText({ body, color, senderName, children }) {
  const { t } = useTranslation();
  const parts = useMemo(() => splitLinks(body), [body]);

  async function copyBody() {
    await setStringAsync(body);
    showToast(t("thread.copied"));
  }

  return (
    <Text
      color={color}
      // React Native would announce a text with a press handler as a link.
      accessibilityRole="text"
      suppressHighlighting
      onLongPress={copyBody}
      accessibilityHint={senderName}
      accessibilityActions={[{ name: "copy", label: t("thread.copy") }]}
      onAccessibilityAction={copyBody}
    >
      {parts.map(({ text, href }, index) =>
        href ? (
          <TextLink key={index} href={href} color={color} onLongPress={copyBody}>
            {text}
          </TextLink>
        ) : (
          text
        ),
      )}
      {children}
    </Text>
  );
}
