import { MINUTE_MS } from "@aflos/rules/limits";
import Slider from "@react-native-community/slider";
import { focusManager } from "@tanstack/react-query";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { mergeFeedItems } from "@/utils/mergeFeedItems";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildVacancy } from "./fake-api/records.js";
import { advanceTime, renderApp } from "./support/render-app.jsx";
import { pickDate, pressButton } from "./support/user-actions.js";

const eveningShift = buildVacancy({
  id: "11",
  type: "evening",
  createdAt: "2027-01-08T11:01:00.000Z",
});

async function openFeed(vacancy = buildVacancy()) {
  const { api } = await renderApp({ api: createFakeApi({ vacancies: [vacancy] }) });
  await screen.findByText("Within 200 km");
  await screen.findByText("Night shift");
  return api;
}

async function leaveAppFor(durationMs) {
  await act(async () => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => focusManager.setFocused(true));
  await advanceTime(100);
}

async function typeSliderValue(label, text) {
  const [input] = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(input, text);
}

function pullToRefresh() {
  return fireEventAsync(screen.UNSAFE_getByType(RefreshControl), "refresh");
}

describe("Feed", () => {
  test("pull to refresh shows a new vacancy at once", async () => {
    const api = await openFeed();
    api.state.vacancies.unshift(eveningShift);
    await pullToRefresh();
    expect(await screen.findByText("Evening shift")).toBeOnTheScreen();
  });

  test("returning to the app shows what is new, until the next visit", async () => {
    const api = await openFeed();
    api.state.vacancies.unshift(eveningShift);
    await leaveAppFor(10 * MINUTE_MS);
    await leaveAppFor(MINUTE_MS);
    expect(screen.getByRole("button", { name: /Evening shift/ })).toHaveTextContent(/New$/);

    await leaveAppFor(10 * MINUTE_MS);
    expect(screen.queryByText("New")).toBeNull();
  });

  test("a started shift says so, and becomes unavailable at its end also when offline", async () => {
    const api = await openFeed(
      buildVacancy({ startAt: "2027-01-08T08:00:00+01:00", endAt: "2027-01-08T12:30:00+01:00" }),
    );
    expect(screen.getByText("Already started")).toBeOnTheScreen();
    api.failWith("offline");
    await leaveAppFor(30 * MINUTE_MS);
    expect(screen.getByText("Unavailable")).toBeOnTheScreen();
  });

  test("a failed refresh of an empty feed is shown as a failure", async () => {
    const { api } = await renderApp();
    await screen.findByText("No matching vacancies");
    api.failWith(500, "GET /vacancies");
    await leaveAppFor(MINUTE_MS);
    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });
});

describe("mergeFeedItems", () => {
  const buildItems = (...ids) => ids.map((id) => buildVacancy({ id }));
  const describeItems = (items) => items.map(({ id, isUnlisted }) => (isUnlisted ? `(${id})` : id));

  test("appends a later page, leaves out newer items and marks missing ones", () => {
    const items = mergeFeedItems(buildItems("11", "10"), buildItems("12", "10", "9"), false);
    expect(describeItems(items)).toEqual(["(11)", "10", "9"]);
  });

  test("does not mark an item that was pushed past the loaded pages", () => {
    const items = mergeFeedItems(buildItems("11", "10"), buildItems("12", "11"), true);
    expect(describeItems(items)).toEqual(["11", "10"]);
  });
});

describe("Search", () => {
  test("sends the values of the phone's slider, keypad and date picker", async () => {
    const api = createFakeApi({ vacancies: [buildVacancy()] });
    await renderApp({ api, link: "search" });
    await typeSliderValue("Minimum rate", "107,46");
    await fireEventAsync(screen.UNSAFE_getAllByType(Slider)[0], "valueChange", 40.000001);
    await pickDate("Date from", "2027-04-01");
    await pressButton("Increase Minimum positions");
    await pressButton("Show 1 vacancy");
    await screen.findByText("Night shift");

    expect(api.listRequests("GET /vacancies/search").at(-1).query).toEqual({
      maxDistanceKm: "40",
      minRate: "107.46",
      dateFrom: "2027-04-01",
      minPositions: "2",
      sort: "soonest",
    });
  });

  test("a start date after the until date clears the until date", async () => {
    await renderApp({ link: "search" });
    await pickDate("Date until", "2027-02-01");
    await screen.findByText("Mon 1 Feb");
    await pickDate("Date from", "2027-04-01");
    expect(screen.queryByText("Mon 1 Feb")).toBeNull();
  });
});

describe("Wishes", () => {
  test("a failed save shows an error and keeps the changes", async () => {
    const { api } = await renderApp({ link: "wishes" });
    await typeSliderValue("Maximum distance", "35");
    api.failWith("offline");
    await pressButton("Save wishes");

    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("35")).toBeOnTheScreen();
  });

  test("leaving with unsaved changes asks first", async () => {
    await renderApp({ link: "wishes" });
    await typeSliderValue("Maximum distance", "35");
    await pressButton("Back");
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
