import { MINUTE_MS } from "@aflos/rules/limits";

export const browserFileExporter = {
  async exportFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    // Safari reads the URL only after the user has allowed the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
};
