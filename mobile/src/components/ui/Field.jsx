import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { joinClasses } from "@/utils/joinClasses";
import { Icon } from "./Icon";
import { CircleAlertIcon } from "./icons";
import { Text } from "./Text";

export function FieldError({ message, className }) {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className={joinClasses("flex-row gap-1.5", className)}>
      <Icon icon={CircleAlertIcon} size={15} color="error" className="pt-0.5" />
      <Text variant="detail" weight="semibold" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** The outline of an input. It is drawn over the content, so that a thicker line moves nothing. */
export function FieldBox({ isFocused, hasError, disabled, className, children }) {
  const restingBorder = isFocused ? "border-2 border-foreground" : "border border-field";
  return (
    <View
      className={joinClasses(
        "min-h-[52px] flex-row items-center gap-2 rounded-2xl px-4",
        disabled ? "bg-subtle" : "bg-card",
        className,
      )}
    >
      {children}
      <View
        className={joinClasses(
          "pointer-events-none absolute inset-0 rounded-2xl",
          hasError ? "border-2 border-error" : restingBorder,
        )}
      />
    </View>
  );
}

/** Puts a label above a control, and its error or hint and a `counter` text below it. */
export function Field({ label, isOptional, error, hint, counter, className, children }) {
  const { t } = useTranslation();
  const hintContent = typeof hint === "string" ? <Text variant="detail">{hint}</Text> : hint;
  return (
    <View className={joinClasses("gap-1.5", className)}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="label" weight="normal" color="muted">{` ${t("fields.optional")}`}</Text>
        )}
      </Text>
      {children}
      {Boolean(error || hint || counter) && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">{error ? <FieldError message={error} /> : hintContent}</View>
          {counter ? <Text variant="detail">{counter}</Text> : null}
        </View>
      )}
    </View>
  );
}
