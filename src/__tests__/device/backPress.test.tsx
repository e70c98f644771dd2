import { act } from "expo-router/testing-library";
import { BackHandler } from "react-native";
import { askYes } from "@/components/ui/ask";
import { withProgress } from "@/components/ui/withProgress";
import { launch, screen, settle, tap, type } from "../support/app";

let listeners;

beforeEach(() => {
  listeners = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    listeners.unshift(listener);
    return { remove: () => (listeners = listeners.filter(other => other !== listener)) };
  });
});

/** As on Android, the newest listener is asked first. False if the press would close the app. */
async function pressBack() {
  let handled;
  act(() => void (handled = listeners.some(listener => listener())));
  await settle();
  return handled;
}

test("back closes a dialog, then the sheet under it, then the form, then the app", async () => {
  await launch({ url: "/staff/new" });
  await tap("Add a photo");
  let answer;
  act(() => void (answer = askYes({ title: "Sure?" }, "Yes")));

  await pressBack();
  expect(await answer).toBe(false);
  expect(screen.getByText("Take a photo")).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByText("Take a photo")).toBeNull();
  expect(screen).toHavePathname("/staff/new");

  await pressBack();
  expect(screen).toHavePathname("/");
  expect(await pressBack()).toBe(false);
});

test("back asks before it leaves a changed form, and back again keeps the form", async () => {
  await launch({ url: "/staff/new" });
  await type("Name", "Mai");
  await pressBack();
  expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mai");
});

test("back does not abandon work in progress", async () => {
  await launch();
  act(() => void withProgress("Working", () => new Promise(() => {})));
  expect(await pressBack()).toBe(true);
  expect(screen.getByText("Working")).toBeOnTheScreen();
});
