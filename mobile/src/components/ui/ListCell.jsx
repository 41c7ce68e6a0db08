import { Platform, View } from "react-native";

const DATA_ATTRIBUTES = { listCell: true };

function OrderedCell({ index, style, ...props }) {
  return (
    <View dataSet={DATA_ATTRIBUTES} style={[style, { readingOrder: `${index}` }]} {...props} />
  );
}

/**
 * FlashList's CellRendererComponent. Recycled rows keep their index in the DOM, so in the browser
 * this and a rule in global.css make the tab order follow `index`.
 */
export const ListCell = Platform.select({ web: OrderedCell });
