import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { saveDraft, useDraftStore } from "@/contexts/draftStore";
import { phoneFileExporter } from "../../mobile/adapters/phoneFileExporter.js";
import { buildVacancyInput } from "../support/fixtures.js";
import { createFakeApi } from "./fake-api/create-fake-api.js";
import { buildAccount, PASSWORD } from "./fake-api/records.js";
import { renderApp } from "./support/render-app.jsx";
import { fillField, findTab, pressButton } from "./support/user-actions.js";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

async function pressSignOutWithDraft() {
  const app = await renderApp({ link: "profile" });
  await screen.findByText("All types · 200 km");
  app.api.failWith("offline");
  await act(() => saveDraft({ id: "draft-1", posting: buildVacancyInput() }));
  await pressButton("Sign out");
  await screen.findByText("Sign out and lose your drafts?");
  return app;
}

async function submitDeletion(password) {
  await fillField("Password", password);
  await pressButton("Delete my account");
  await pressButton("Delete");
}

test("the role switch decides the first tab after a restart", async () => {
  const account = buildAccount({ roles: ["locum", "client"], practiceName: "Praktijk Visser" });
  const { restartApp } = await renderApp({
    api: createFakeApi({ accounts: [account] }),
    link: "profile",
  });
  await fireEventAsync.press(await screen.findByRole("radio", { name: "Client" }));
  await restartApp();
  expect(await findTab("Postings", { selected: true })).toBeOnTheScreen();
});

test("sign-out asks first when there is a draft, and Cancel keeps it", async () => {
  const { services } = await pressSignOutWithDraft();
  await pressButton("Cancel");
  expect(useDraftStore.getState().drafts).toHaveLength(1);
  expect(await services.secureStore.getItem("aflos.token")).toBe("token-of-1");
});

test("the data download opens the share sheet with a JSON file", async () => {
  await renderApp({ link: "settings/privacy", services: { fileExporter: phoneFileExporter } });
  await pressButton(/Download my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  expect(shareAsync.mock.lastCall[0]).toBe("file:///cache/aflos-my-data-2027-01-08.json");
  const [content] = File.mock.results[0].value.write.mock.lastCall;
  expect(JSON.parse(content).account).toEqual(buildAccount());
});

test("a wrong password at deletion shows on its field", async () => {
  await renderApp({ link: "settings/delete-account" });
  await submitDeletion("not-the-password");
  expect(await screen.findByText("This is not your password.")).toBeOnTheScreen();
});

test("deleting the account leads to Welcome and clears the token", async () => {
  const { services } = await renderApp({ link: "settings/delete-account" });
  await submitDeletion(PASSWORD);
  expect(await screen.findByText("Sign in with e-mail")).toBeOnTheScreen();
  expect(await services.secureStore.getItem("aflos.token")).toBeNull();
});
