import { View } from "react-native";
import { Icon } from "./Icon";
import { UserRoundIcon } from "./icons";
import { Text } from "./Text";

function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join("")).toUpperCase();
}

/** Shows the initials of `name`, or a silhouette without one. */
export function Avatar({ name, size = 44 }) {
  const initials = getInitials(name ?? "");
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-grey"
      style={{ width: size, height: size }}
    >
      {initials ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={UserRoundIcon} size={size / 2} color="muted" />
      )}
    </View>
  );
}
