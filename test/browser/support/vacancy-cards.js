import { HOUR_MS } from "@aflos/rules/limits";
import { expect } from "@playwright/test";
import { insertVacancies } from "../../../server/src/vacancies/queries.js";
import { buildVacancyInput } from "../../support/fixtures.js";

export function getCards(page) {
  return page.getByRole("button", { name: /\/hour/ });
}

export function getCardByRate(page, rate) {
  return page.getByRole("button", { name: `€${rate}/hour` });
}

/** Resolves with the rates from top to bottom; the list recycles cards, so DOM order differs. */
export function listCardRates(page) {
  return getCards(page).evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => Number(/€([\d.]+)\/hour/.exec(card.textContent)[1])),
  );
}

export async function getTopOffset(locator) {
  return (await locator.boundingBox()).y;
}

/** Inserts vacancies at €101, €102 and so on, each newer and an hour later than the previous. */
export function insertNumberedVacancies({ db, clock }, client, vacancyCount) {
  const postings = Array.from({ length: vacancyCount }, (_, index) => {
    const startTime = Date.parse("2027-01-12T08:00:00+01:00") + index * HOUR_MS;
    return buildVacancyInput({
      ratePerHour: 101 + index,
      startAt: new Date(startTime).toISOString(),
      endAt: new Date(startTime + 8 * HOUR_MS).toISOString(),
    });
  });
  return insertVacancies(db, { clientId: client.id, postings, now: clock.now() });
}

export async function scrollToLastCard(page, lastCard) {
  await getCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(lastCard).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
  // Waits until the card has stopped moving.
  await lastCard.hover();
}
