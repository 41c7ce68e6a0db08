import { SECOND_MS } from "@aflos/rules/limits";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { deviceLocation } from "../../mobile/adapters/deviceLocation";
import { advanceTime, renderApp } from "./support/render-app.jsx";
import { fillField, pressButton } from "./support/user-actions.js";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: "granted" },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const FIELD_LABEL = "Change your home";
const POSITION = { coords: { latitude: 52.171, longitude: 5.369 } };

async function openHomeLocation({ permissionStatus = "granted" } = {}) {
  let resolvePosition;
  getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  requestForegroundPermissionsAsync.mockResolvedValue({ status: permissionStatus });
  const location = { ...deviceLocation, openSettings: jest.fn() };
  const { api } = await renderApp({ link: "settings/home", services: { location } });
  return {
    account: api.state.accounts[0],
    location,
    reportPosition: () => act(async () => resolvePosition(POSITION)),
  };
}

async function saveHome() {
  await pressButton("Save");
  await screen.findByText("Home location saved");
}

test("saves the device's position under the nearest town's name", async () => {
  const { account, reportPosition } = await openHomeLocation();
  await pressButton("Use my current position");
  await reportPosition();
  await screen.findByDisplayValue("Amersfoort");
  await saveHome();
  expect(account).toMatchObject({ homeText: "Amersfoort", homeLat: 52.171, homeLng: 5.369 });
});

test("offers the system settings when permission is denied", async () => {
  const { location } = await openHomeLocation({ permissionStatus: "denied" });
  await pressButton("Use my current position");
  await pressButton("Open settings");
  expect(location.openSettings).toHaveBeenCalledTimes(1);
});

test("reports a timeout when no position arrives", async () => {
  await openHomeLocation();
  await pressButton("Use my current position");
  await advanceTime(20 * SECOND_MS);
  expect(await screen.findByText(/Your position could not be found/)).toBeOnTheScreen();
});

test("a late position does not replace a place that was chosen since", async () => {
  const { account, reportPosition } = await openHomeLocation();
  await pressButton("Use my current position");
  await fillField(FIELD_LABEL, "amers");
  await pressButton(/^Amersfoort/);
  await reportPosition();
  await advanceTime(SECOND_MS);
  await saveHome();
  expect(account).toMatchObject({ homeLat: 52.155, homeLng: 5.3875 });
});

test.each([
  ["amersfoort", "Amersfoort"],
  ["Amerongen", "Amerongen"],
])("the keyboard's Done key turns %s into %s", async (typedText, expectedText) => {
  await openHomeLocation();
  await fillField(FIELD_LABEL, typedText);
  await screen.findByRole("button", { name: /^Amersfoort/ });
  await fireEventAsync(screen.getByLabelText(FIELD_LABEL), "submitEditing");
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(expectedText);
});
