import { View } from "react-native";
import { Button } from "./Button";
import { IconDisc } from "./IconDisc";
import { Text } from "./Text";

/** `action` holds the Button props of the next step. */
export function EmptyState({ icon, tint, title, message, action, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-12">
      <IconDisc icon={icon} tint={tint} size={72} />
      <Text role="heading" aria-level={2} variant="figure" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-xs text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-4 min-w-44 max-w-full" {...action} />}
      {children}
    </View>
  );
}
