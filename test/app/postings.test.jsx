import { REQUEST_TIMEOUT_MS } from "@aflos/rules/limits";
import { Picker } from "@react-native-picker/picker";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildClientAccount, buildVacancy } from "./fake-api/records.js";
import { advanceTime, renderApp } from "./support/render-app.jsx";
import { fillField, pickDate, pressButton, submitSignIn } from "./support/user-actions.js";

const PUBLISH_ROUTE = "POST /vacancies";
const client = buildClientAccount();

function renderClientApp(link, vacancies = []) {
  return renderApp({ api: createFakeApi({ accounts: [client], vacancies }), link });
}

async function pickShiftType(type) {
  if (Platform.OS === "ios") await pressButton("Shift type");
  await fireEventAsync(screen.UNSAFE_getByType(Picker), "valueChange", type);
  if (Platform.OS === "ios") await pressButton("Done");
}

async function renderFilledForm() {
  const app = await renderClientApp("postings/new");
  await fillField("Location", "Amersf");
  await pressButton(/^Amersfoort/);
  await pickShiftType("night");
  await pickDate("Start", "2027-01-12T23:00");
  await fillField("Rate", "135,5");
  return app;
}

test("the phone's pickers publish a shift in Dutch time", async () => {
  const { api } = await renderFilledForm();

  await pressButton("Publish");

  expect(await screen.findByText("Tue 12 Jan, 23:00 – Wed 08:00")).toBeOnTheScreen();
  expect(api.state.vacancies).toMatchObject([
    { type: "night", startAt: "2027-01-12T22:00:00.000Z", ratePerHour: 135.5 },
  ]);
});

test("the reach follows the rate", async () => {
  await renderFilledForm();
  expect(await screen.findByText("Fits the wishes of about 40 locums")).toBeOnTheScreen();

  await fillField("Rate", "90");

  expect(await screen.findByText("Fits the wishes of fewer than 10 locums")).toBeOnTheScreen();
});

test("a timed-out Publish becomes a draft", async () => {
  const { api } = await renderFilledForm();
  api.failWith("timeout", PUBLISH_ROUTE);

  await pressButton("Publish");
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText("Draft · 1")).toBeOnTheScreen();
});

test("an app killed during Publish resends it with the same Idempotency-Key", async () => {
  const { api, restartApp } = await renderFilledForm();
  api.failWith("timeout", PUBLISH_ROUTE);
  await pressButton("Publish");

  api.clearFailure();
  await restartApp();

  expect(await screen.findByText("Open · 1")).toBeOnTheScreen();
  const keys = api.listRequests(PUBLISH_ROUTE).map(({ headers }) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("a Publish that gets a 401 goes online after signing in again", async () => {
  const { api } = await renderFilledForm();
  api.failWith(401, PUBLISH_ROUTE);
  await pressButton("Publish");

  api.clearFailure();
  await submitSignIn(client);

  expect(await screen.findByText("Your draft is now online")).toBeOnTheScreen();
  expect(api.state.vacancies).toHaveLength(1);
});

test("with a booking, the form locks the times and refuses a rate cut", async () => {
  const vacancy = buildVacancy({ positions: 2, positionsFilled: 1 });
  await renderClientApp(`postings/${vacancy.id}/edit`, [vacancy]);

  await fillField("Rate", "120");
  await pressButton("Save changes");

  expect(screen.getByText("A locum is booked, so the rate can only go up.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  expect(vacancy.ratePerHour).toBe(135);
});
