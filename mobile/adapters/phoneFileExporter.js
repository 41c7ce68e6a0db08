import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const phoneFileExporter = {
  /** Opens the share sheet for the text `content`. `uti` is the iOS counterpart of `mimeType`. */
  async exportFile({ name, mimeType, uti, content }) {
    // Left for the system to remove: on Android the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },
};
