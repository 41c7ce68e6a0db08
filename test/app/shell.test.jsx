import { REQUEST_TIMEOUT_MS, SECOND_MS } from "@aflos/rules/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as crashlytics from "@react-native-firebase/crashlytics";
import { act, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { openAuthSessionAsync } from "expo-web-browser";
import { createAccountStore } from "@/contexts/accountStores";
import { signOut } from "@/contexts/sessionLifecycle";
import { serializeQueryCache } from "@/services/queryPersistence";
import { translator } from "@/services/translator";
import { createFormats } from "@/utils/formats";
import { createPhoneCrashReporter } from "../../mobile/adapters/phoneCrashReporter.js";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildAccount, buildVacancy } from "./fake-api/records.js";
import { advanceTime, openLink, renderApp } from "./support/render-app.jsx";
import { findTab, pressButton, submitSignIn } from "./support/user-actions.js";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "instance"),
  setUserId: jest.fn(),
}));

const locum = buildAccount();
const otherLocum = buildAccount({ id: "3", email: "youssef@example.test" });
const vacancy = buildVacancy();
const vacancyLink = `vacancies/${vacancy.id}`;

function createApi() {
  return createFakeApi({ accounts: [locum, otherLocum], vacancies: [vacancy] });
}

describe("sign-in", () => {
  test("keeps the token in the secure store only", async () => {
    const { services } = await renderApp({ isSignedIn: false, link: "sign-in" });
    await submitSignIn(locum);
    await findTab("Feed", { selected: true });

    expect([...services.secureStore.values.values()]).toEqual(["token-of-1"]);
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain("token-of-1");
  });

  test("gives up after 15 seconds", async () => {
    const { api } = await renderApp({ isSignedIn: false, link: "sign-in" });
    api.failWith("timeout");
    await submitSignIn(locum);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  });

  test("opens account creation in a browser that leads back to the app", async () => {
    await renderApp({ isSignedIn: false });
    openAuthSessionAsync.mockResolvedValueOnce({ type: "success", url: "aflos://sign-in" });
    await pressButton("Nederlands");
    await pressButton("Account aanmaken");

    expect(openAuthSessionAsync.mock.lastCall[0]).toBe(
      "https://aflos.example.test/sign-up?lang=nl&return=app",
    );
    expect(await screen.findByLabelText("Wachtwoord")).toBeOnTheScreen();
  });

  test("a token that outlived an uninstall is cleared on the first run", async () => {
    const { services, restartApp } = await renderApp();
    await screen.findByText("No matching vacancies");
    await AsyncStorage.clear();
    await restartApp();

    expect(await screen.findByText("Sign in with e-mail")).toBeOnTheScreen();
    expect(services.secureStore.values.size).toBe(0);
  });
});

describe("links", () => {
  test("Back works after a cold link", async () => {
    await renderApp({ api: createApi(), link: vacancyLink });
    await screen.findByText(vacancy.explanation);
    await pressButton("Back");
    expect(await findTab("Feed", { selected: true })).toBeOnTheScreen();
  });

  test("a link opened while signed out continues after sign-in", async () => {
    await renderApp({ api: createApi(), isSignedIn: false, link: "sign-in" });
    await openLink(vacancyLink);
    await submitSignIn(locum);
    expect(await screen.findByText(vacancy.explanation)).toBeOnTheScreen();
  });

  test("a link to the other role's tab switches role, which a restart remembers", async () => {
    const api = createFakeApi({ accounts: [buildAccount({ roles: ["locum", "client"] })] });
    const { restartApp } = await renderApp({ api });
    await findTab("Feed", { selected: true });
    await openLink("postings");
    await restartApp();
    expect(await findTab("Postings", { selected: true })).toBeOnTheScreen();
  });
});

describe("a 401", () => {
  async function openLinkWithExpiredToken() {
    const api = createApi();
    api.failWith(401);
    await renderApp({ api, link: vacancyLink });
    await screen.findByText(/You were signed out/);
    api.clearFailure();
  }

  test("leads to Sign-in and then back", async () => {
    await openLinkWithExpiredToken();
    await submitSignIn(locum);
    expect(await screen.findByText(vacancy.explanation)).toBeOnTheScreen();
  });

  test("does not lead another account to the first one's screen", async () => {
    await openLinkWithExpiredToken();
    await submitSignIn(otherLocum);
    expect(await findTab("Feed", { selected: true })).toBeOnTheScreen();
  });
});

test("opened offline, the app shows the cached feed and recovers by itself", async () => {
  const { api, restartApp } = await renderApp({ api: createApi() });
  await screen.findByText(vacancy.practiceName);
  await advanceTime(2 * SECOND_MS);
  api.failWith("offline");
  await restartApp();
  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText(vacancy.practiceName)).toBeOnTheScreen();

  api.clearFailure();
  await advanceTime(4 * SECOND_MS);
  expect(screen.queryByText("Offline")).toBeNull();
});

describe("account stores", () => {
  const useNoteStore = createAccountStore("note", () => ({ note: "" }));

  async function expireSessionWithNote() {
    const { api, restartApp } = await renderApp({ api: createApi(), link: "settings/about" });
    await screen.findByLabelText("Back");
    useNoteStore.setState({ note: "unsent" });
    api.failWith(401);
    await restartApp();
    await screen.findByText(/You were signed out/);
    api.clearFailure();
    await restartApp();
  }

  test.each([
    ["are kept after a 401 for the same account", locum, "unsent"],
    ["are cleared when another account signs in", otherLocum, ""],
  ])("%s", async (_title, account, expectedNote) => {
    await expireSessionWithNote();
    await submitSignIn(account);
    await screen.findByText(vacancy.practiceName);
    expect(useNoteStore.getState().note).toBe(expectedNote);
  });
});

describe("phone adapters", () => {
  test("Dutch time, amounts and plurals are right on Hermes' Intl", () => {
    const formats = createFormats({
      t: translator.getFixedT("nl"),
      language: "nl",
      now: new Date(),
    });
    // Summer time starts during this shift.
    const shift = {
      startAt: "2027-03-27T22:00:00Z",
      endAt: "2027-03-28T06:00:00Z",
      ratePerHour: 140.53,
    };
    expect(formats.formatShiftPeriod(shift)).toBe(
      "za\u00a027\u00a0mrt,\u00a023:00 – zo\u00a008:00",
    );
    expect(formats.formatTotalPay(shift)).toBe("€\u00a01.124,24");
    expect(formats.formatTimeAgo("2027-01-08T10:59:00Z")).toBe("1 minuut geleden");
    expect(formats.formatTimeAgo("2027-01-06T22:30:00Z")).toBe("2 dagen geleden");
    expect(formats.formatTimeAgo("2027-01-06T23:30:00Z")).toBe("gisteren");
  });

  test("Crashlytics gets the user's id until sign-out", async () => {
    Constants.expoConfig.extra = { hasFirebase: true };
    const { services } = await renderApp({
      services: { crashReporter: createPhoneCrashReporter() },
    });
    await screen.findByText("No matching vacancies");
    expect(crashlytics.setUserId).toHaveBeenLastCalledWith("instance", locum.id);

    await act(() => signOut(services.secureStore));
    expect(crashlytics.setUserId).toHaveBeenLastCalledWith("instance", "");
  });

  test("a build without Google's service files does not start Crashlytics", () => {
    Constants.expoConfig.extra = { hasFirebase: false };
    createPhoneCrashReporter().setUserId(locum.id);
    expect(crashlytics.getCrashlytics).not.toHaveBeenCalled();
  });
});

describe("the persisted cache", () => {
  function listPersistedQueries(queries) {
    return JSON.parse(serializeQueryCache({ clientState: { queries } })).clientState.queries;
  }

  test("keeps a list's first three pages", () => {
    const data = { pages: ["a", "b", "c", "d"], pageParams: [null, 1, 2, 3] };
    const [query] = listPersistedQueries([{ state: { data } }]);
    expect(query.state.data).toEqual({ pages: ["a", "b", "c"], pageParams: [null, 1, 2] });
  });

  test("drops the oldest records, and not a list, when it is full", () => {
    const list = { state: { dataUpdatedAt: 0, data: { pages: [], pageParams: [] } } };
    const records = [1, 2, 3].map((dataUpdatedAt) => ({
      state: { dataUpdatedAt, data: "x".repeat(250_000) },
    }));
    const persisted = listPersistedQueries([...records, list]);
    expect(persisted.map(({ state }) => state.dataUpdatedAt)).toEqual([0, 3, 2]);
  });
});
