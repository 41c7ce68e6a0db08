import { getTranslate } from "../../../server/src/texts.js";

const NIGHT_SHIFT = { start: "2027-01-12T23:00", end: "2027-01-13T08:00", rate: "135" };

export function getPostingForm(page, t = getTranslate("en")) {
  const form = {
    location: page.getByRole("combobox", { name: t("postingForm.location") }),
    type: page.getByRole("combobox", { name: t("postingForm.type") }),
    start: page.getByLabel(t("postingForm.startAt"), { exact: true }),
    end: page.getByLabel(t("postingForm.endAt"), { exact: true }),
    rate: page.getByRole("textbox", { name: t("postingForm.rate") }),
    explanation: page.getByRole("textbox", { name: t("postingForm.explanation") }),
    publishButton: page.getByRole("button", { name: t("postingForm.publish"), exact: true }),
    saveButton: page.getByRole("button", { name: t("postingForm.save") }),
  };

  async function fillNightShift(overrides) {
    await form.location.fill("Maatweg 3, Amersfoort");
    await page
      .getByRole("option", { name: /^Maatweg 3, Amersfoort/ })
      .first()
      .click();
    await form.type.selectOption("night");
    for (const [field, text] of Object.entries({ ...NIGHT_SHIFT, ...overrides })) {
      await form[field].fill(text);
    }
  }

  return { ...form, fillNightShift };
}
