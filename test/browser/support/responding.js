import { publishVacancy } from "../../support/fixtures.js";
import { getVisibleText } from "./fixtures.js";

export async function createShift(server, vacancyOverrides) {
  const client = await server.createClient({ phone: "0331234567" });
  const locum = await server.createLocum({ bigNumber: "00000000101", phone: "0612345678" });
  return { client, locum, vacancy: await publishVacancy(client, vacancyOverrides) };
}

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getExactText(page, text) {
  return getVisibleText(page, text, { exact: true });
}

export function getMessageField(page) {
  return page.getByRole("textbox", { name: "Message" });
}

/** Opens the Respond sheet from Vacancy detail and types `message`. */
export async function writeResponse(page, message) {
  await getButton(page, "Respond").click();
  await getMessageField(page).fill(message);
}

export async function acceptResponse(page) {
  await getButton(page, "Accept").click();
  await getButton(page, "Accept and book").click();
}
