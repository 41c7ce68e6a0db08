import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PASSWORD } from "../fake-api/records.js";

export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  // fireEventAsync would await the handler's promise, which may wait for a dialog or a timer.
  await act(async () => {
    fireEvent.press(button);
  });
}

export function findTab(name, options) {
  return screen.findByRole(Platform.OS === "ios" ? "button" : "tab", { name, ...options });
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({ email }, password = PASSWORD) {
  await fillField("E-mail address", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

function confirmAndroidPicker(date) {
  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  return act(async () => onValueChange({}, date));
}

/** Picks `value`, "YYYY-MM-DD" or "YYYY-MM-DDTHH:mm", in the platform's picker of the field `label`. */
export async function pickDate(label, value) {
  const hasTime = value.includes("T");
  const date = new Date(hasTime ? `${value}Z` : value);
  await pressButton(label);
  if (Platform.OS === "ios") {
    await fireEventAsync(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, date);
    await pressButton("Done");
  } else {
    await confirmAndroidPicker(date);
    if (hasTime) await confirmAndroidPicker(date);
  }
}
