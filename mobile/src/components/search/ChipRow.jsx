import { ScrollView } from "react-native";

/** One line of chips that scrolls sideways, with the screen's margin at both ends. */
export function ChipRow({ className, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={className}
      contentContainerClassName="grow items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
