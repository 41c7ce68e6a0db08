import { SECOND_MS } from "@aflos/rules/limits";
import { focusManager } from "@tanstack/react-query";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { signOut } from "@/contexts/sessionLifecycle";
import { navigationRef } from "@/services/navigation";
import { createPhonePushChannel } from "../../mobile/adapters/phonePushChannel.js";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildAccount, buildPreferences, buildVacancy } from "./fake-api/records.js";
import {
  setNotificationHandler,
  system,
  unregisterForNotificationsAsync,
} from "./support/fake-expo-notifications.js";
import { advanceTime, renderApp } from "./support/render-app.jsx";
import { findTab, pressButton, submitSignIn } from "./support/user-actions.js";

jest.mock("expo-notifications", () => jest.requireActual("./support/fake-expo-notifications.js"));

const SETTINGS_LINK = "settings/notifications";
const locum = buildAccount();
const vacancy = buildVacancy();
const alertData = { userId: locum.id, role: "locum", vacancyId: vacancy.id };

beforeEach(() => system.reset());

function renderPhoneApp({ notifyPush = false, hasPushGateway, ...options } = {}) {
  const preferences = buildPreferences({ notifyPush });
  const api = createFakeApi({ vacancies: [vacancy], preferences, hasPushGateway });
  return renderApp({ api, services: { pushChannel: createPhonePushChannel() }, ...options });
}

// Testing Library knows neither the role nor the `on` prop of Android's switch.
function isPushOn() {
  const { props } = screen.getByLabelText("Push notifications");
  return Platform.OS === "ios" ? props.value : props.on;
}

async function turnPushOn() {
  await fireEventAsync(await screen.findByLabelText("Push notifications"), "valueChange", true);
  await advanceTime(SECOND_MS);
}

async function returnToApp() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await advanceTime(SECOND_MS);
}

async function getSettledScreenName() {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await advanceTime(SECOND_MS);
  return navigationRef.getCurrentRoute().name;
}

describe("Notification settings", () => {
  test("turning push on asks permission and registers the device's own token", async () => {
    const { api } = await renderPhoneApp({ link: SETTINGS_LINK });
    await turnPushOn();

    expect(isPushOn()).toBe(true);
    expect(api.state.preferences.notifyPush).toBe(true);
    expect(api.state.deviceToken).toEqual({ token: "first-token", platform: Platform.OS });
  });

  test("a refusal leaves push off, with a lasting hint that opens the system settings", async () => {
    system.promptAnswer = "denied";
    const { api } = await renderPhoneApp({ link: SETTINGS_LINK });
    await turnPushOn();
    await returnToApp();
    await pressButton("Open system settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(isPushOn()).toBe(false);
    expect(api.state.preferences.notifyPush).toBe(false);
  });

  test("permission that was revoked meanwhile is noticed on return", async () => {
    system.status = "granted";
    await renderPhoneApp({ link: SETTINGS_LINK, notifyPush: true });
    await waitFor(() => expect(isPushOn()).toBe(true));

    system.status = "denied";
    await returnToApp();

    expect(isPushOn()).toBe(false);
  });

  test("without a gateway, push is unavailable", async () => {
    await renderPhoneApp({ link: SETTINGS_LINK, hasPushGateway: false });

    expect(await screen.findByText("Unavailable at the moment")).toBeOnTheScreen();
  });
});

describe("device registration", () => {
  test("an account with push on is asked for permission on a new phone", async () => {
    const { api } = await renderPhoneApp({ notifyPush: true });
    await waitFor(() => expect(api.state.deviceToken?.token).toBe("first-token"));
  });

  test("a changed token is registered once", async () => {
    system.status = "granted";
    const { api } = await renderPhoneApp();
    await waitFor(() => expect(api.state.deviceToken).toBeDefined());
    await advanceTime(SECOND_MS);

    await act(async () => system.changeToken("second-token"));
    await advanceTime(SECOND_MS);

    const tokens = api.listRequests("PUT /device-token").map(({ body }) => body.token);
    expect(tokens).toEqual(["first-token", "second-token"]);
  });

  test("signing out unregisters the device", async () => {
    const { services } = await renderPhoneApp();
    await getSettledScreenName();

    await act(() => signOut(services.secureStore));

    await waitFor(() => expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1));
  });
});

describe("a push", () => {
  test("shows as a banner in the foreground", async () => {
    createPhonePushChannel();
    const behavior = await setNotificationHandler.mock.lastCall[0].handleNotification();
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  test("that is tapped while the app runs opens Vacancy detail", async () => {
    await renderPhoneApp();
    await findTab("Feed", { selected: true });

    await act(async () => system.tapNotification(alertData));

    expect(await screen.findByRole("button", { name: "Respond" })).toBeOnTheScreen();
  });

  test("that starts the app opens once, also if the system replays the tap", async () => {
    system.tapNotification(alertData);
    const { restartApp } = await renderPhoneApp();
    expect(await getSettledScreenName()).toBe("VacancyDetail");

    await restartApp();
    await act(async () => system.tapNotification(alertData));
    expect(await getSettledScreenName()).toBe("Feed");
  });

  test("that is tapped while signed out opens after sign-in", async () => {
    await renderPhoneApp({ isSignedIn: false, link: "sign-in" });
    system.tapNotification(alertData);

    await submitSignIn(locum);

    expect(await getSettledScreenName()).toBe("VacancyDetail");
  });

  test.each([
    ["is for another account", { ...alertData, userId: "99" }],
    ["has no valid vacancy id", { vacancyId: "12/responses" }],
  ])("that %s opens nothing", async (_description, data) => {
    system.tapNotification(data);
    await renderPhoneApp();
    expect(await getSettledScreenName()).toBe("Feed");
  });
});
