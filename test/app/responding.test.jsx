import { screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildVacancy, CREATED_AT } from "./fake-api/records.js";
import { buildResponse } from "./fake-api/responses.js";
import { renderApp } from "./support/render-app.jsx";
import { fillField, pressButton } from "./support/user-actions.js";

const RESPOND_ROUTE = "POST /vacancies/:id/responses";

function renderWithVacancy(link, responses = []) {
  return renderApp({ api: createFakeApi({ vacancies: [buildVacancy()], responses }), link });
}

test("a retry after a failure sends the same message with the same Idempotency-Key", async () => {
  const { api } = await renderWithVacancy("vacancies/10");
  await pressButton("Respond");
  await fillField("Message", "I can take this night.");
  api.failWith("offline", RESPOND_ROUTE);
  await pressButton("Send response");
  await screen.findByText(/can't be reached/);
  api.clearFailure();
  await pressButton("Send response");
  await screen.findByText("Response sent");

  const keys = api.listRequests(RESPOND_ROUTE).map(({ headers }) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(api.state.responses).toMatchObject([{ message: "I can take this night." }]);
});

test("terms that the server refuses as stale are shown in the sheet", async () => {
  const { api } = await renderWithVacancy("vacancies/10");
  await pressButton("Respond");
  await fillField("Message", "I can take this night.");
  Object.assign(api.state.vacancies[0], { ratePerHour: 120, version: 2 });
  await pressButton("Send response");

  expect(await screen.findByText("Now: €120/hour")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send response" })).toBeDisabled();
});

test("Share opens the share sheet with the vacancy's link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  await renderWithVacancy("vacancies/10");
  await pressButton("Share this vacancy");

  const [{ message }] = share.mock.lastCall;
  expect(message).toMatch(
    /^Night shift · Amersfoort · Tue\s12\sJan,\s23:00.*\n.*\/app\/vacancies\/10$/,
  );
});

test("Add to calendar hands the booking's file to the file exporter", async () => {
  const booking = buildResponse({ status: "accepted", acceptedAt: CREATED_AT });
  const { services } = await renderWithVacancy("responses", [booking]);
  await pressButton("Add to calendar");

  await waitFor(() =>
    expect(services.fileExporter.exportFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: "text/calendar", content: "BEGIN:VCALENDAR" }),
    ),
  );
});
