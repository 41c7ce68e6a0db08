export const getComposer = (page) => page.getByRole("textbox", { name: "Message" });
export const getButton = (page, name) => page.getByRole("button", { name, exact: true });
export const getThreadText = (page, text) => page.getByRole("log").getByText(text, { exact: true });

export async function typeAndSend(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, "Send").click();
}
