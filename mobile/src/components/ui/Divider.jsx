import { View } from "react-native";
import { joinClasses } from "@/utils/joinClasses";

export function Divider({ className }) {
  return <View className={joinClasses("h-px bg-hairline", className)} />;
}
