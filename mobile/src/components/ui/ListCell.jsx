import { Platform, View } from "react-native";

/**
 * FlashList's CellRendererComponent. Recycled rows keep their place in the DOM, so in the browser
 * this and a rule in global.css make the tab order follow `index`.
 */
export function ListCell({ index, style, ...props }) {
  return <View style={[style, Platform.OS === "web" && { readingOrder: `${index}` }]} {...props} />;
}
