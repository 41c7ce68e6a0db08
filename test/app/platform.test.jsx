import { REQUEST_TIMEOUT_MS, SECOND_MS } from "@aflos/rules/limits";
import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Modal, Platform } from "react-native";
import Toast from "react-native-toast-message";
import { MAX_CACHE_AGE_MS } from "@/services/queryClient";
import { showToast } from "@/services/toasts";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildVacancy } from "./fake-api/records.js";
import { advanceTime, openLink, renderApp } from "./support/render-app.jsx";
import { findTab, pressButton, submitSignIn } from "./support/user-actions.js";

const vacancy = buildVacancy();

async function openChangedWishes() {
  await renderApp({ link: "wishes" });
  await pressButton("Increase Minimum positions");
}

function openVacancy() {
  const api = createFakeApi({ vacancies: [vacancy] });
  return renderApp({ api, link: `vacancies/${vacancy.id}` });
}

describe("the keyboard", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  test("has a tab's footer directly above it", async () => {
    await renderApp({ link: "search" });
    await fireEventAsync(await findTab("Search"), "layout", {
      nativeEvent: { layout: { height: 90 } },
    });
    const [stickyView] = screen.UNSAFE_root.findAll(({ props }) => props.offset?.opened >= 0);
    expect(stickyView.props.offset).toEqual({ opened: 90 });
  });

  test("does not cover a confirmation toast", () => {
    const showSpy = jest.spyOn(Toast, "show");
    jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);
    showToast("Copied");
    expect(showSpy).toHaveBeenCalledWith(expect.objectContaining({ position: "top" }));
  });

  test("closes when a dialog opens", async () => {
    await openChangedWishes();
    dismissKeyboard.mockClear();
    await pressButton("Back");
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("closes when a link covers the screen", async () => {
    await openChangedWishes();
    dismissKeyboard.mockClear();
    await openLink("settings/language");
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

test("a double tap keeps the modal that is already being presented", async () => {
  await openChangedWishes();
  const backButton = screen.getByRole("button", { name: "Back" });
  await pressButton("Back");
  const firstModal = screen.UNSAFE_getByType(Modal).instance;
  await act(async () => fireEvent.press(backButton));
  expect(screen.UNSAFE_getByType(Modal).instance === firstModal).toBe(true);
});

describe("a screen reader", () => {
  test("adjusts a slider by one step and hears its unit", async () => {
    await renderApp({ link: "search" });
    const slider = await screen.findByRole("adjustable", { name: "Maximum distance" });
    await fireEventAsync(slider, "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });
    expect(slider).toHaveAccessibilityValue({ text: /^195\skm$/ });
  });

  test("hears a stepper's new value", async () => {
    await openChangedWishes();
    const button = screen.getByRole("button", { name: "Increase Minimum positions" });
    expect(button).toHaveAccessibilityValue({ text: "2" });
  });
});

test("large type scales the fixed header less than the scrolling content", async () => {
  await openVacancy();
  expect(await screen.findByText(vacancy.explanation)).toHaveProp("maxFontSizeMultiplier", 2);
  expect(screen.getByText("per hour")).toHaveProp("maxFontSizeMultiplier", 1.3);
});

test("a list that times out shows the timeout toast", async () => {
  const api = createFakeApi();
  api.failWith("timeout", "GET /vacancies");
  await renderApp({ api });
  await findTab("Feed");
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});

test("the cache's lifetime fits a 32-bit timer", () => {
  expect(MAX_CACHE_AGE_MS).toBeLessThan(2 ** 31);
});

if (Platform.OS === "ios") {
  test("VoiceOver speaks a failed sign-in", async () => {
    const { api } = await renderApp({ isSignedIn: false, link: "sign-in" });
    api.failWith("offline");
    await submitSignIn(api.state.accounts[0]);
    await screen.findByText(/can't be reached/);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringMatching(/can't be reached/),
      { queue: true },
    );
  });
}

if (Platform.OS === "android") {
  describe("Android's Back", () => {
    async function pressHardwareBack() {
      await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
      await advanceTime(SECOND_MS);
    }

    test("asks before it leaves a changed form", async () => {
      await openChangedWishes();
      await pressHardwareBack();
      expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    });

    test("stays on the vacancy when the Respond sheet is open", async () => {
      await openVacancy();
      await pressButton("Respond");
      await pressHardwareBack();
      expect(screen.getByText("per hour", { includeHiddenElements: true })).toBeOnTheScreen();
    });
  });
}
