import { Pressable, View } from "react-native";
import { joinClasses } from "@/utils/joinClasses";

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ onPress, isPadded = true, className, ...props }) {
  const classes = joinClasses(
    "rounded-2xl border border-hairline bg-card",
    isPadded && "p-4",
    className,
  );
  if (!onPress) return <View className={classes} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} active:opacity-70`}
      {...props}
    />
  );
}
