import { REQUEST_TIMEOUT_MS, SECOND_MS } from "@aflos/rules/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildAccount, buildVacancy } from "./fake-api/records.js";
import { advanceTime, openLink, renderApp } from "./support/render-app.jsx";
import { findTab, pressButton, submitSignIn } from "./support/user-actions.js";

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
