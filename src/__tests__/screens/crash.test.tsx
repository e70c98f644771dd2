import { router } from "expo-router";
import { act } from "expo-router/testing-library";
import { present } from "@/store/overlays";
import { launch, screen, settle, tap, type } from "../support/app";
import { aPerson, aShift } from "../support/builders";

const CRASHED = "This screen stopped working";

// React cannot draw an object as text.
const shift = aShift("2027-03-01", "08:00-16:00", { notes: { not: "text" } });
const data = { staff: [aPerson("Mai")], shifts: [shift] };

beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test.each([
  ["a link", () => launch({ data, url: `/shift/${shift.id}` })],
  [
    "another tab",
    async () => {
      await launch({ data, url: "/schedule" });
      act(() => router.push(`/shift/${shift.id}`));
      await settle();
    },
  ],
])("a screen opened from %s crashes, and there is a way Home", async (_, open) => {
  await open();
  await tap("Try again");
  expect(screen.getByText(CRASHED)).toBeOnTheScreen();
  await tap("Go to Home");
  expect(screen).toHavePathname("/");
  expect(screen.queryByText(CRASHED)).toBeNull();
  await tap("Staff", "tab");
  expect(screen.getByText("Mai")).toBeOnTheScreen();
});

test("when Home itself crashes, the other tabs still open", async () => {
  await launch({ data: { ...data, shifts: [{ ...shift, label: { not: "text" } }] } });
  expect(screen.getByText(CRASHED)).toBeOnTheScreen();
  await tap("More", "tab");
  expect(screen.getByRole("heading", { name: "More" })).toBeOnTheScreen();
});

test("a sheet that crashes can be closed, and the form beneath keeps what was typed", async () => {
  const Broken = () => {
    throw new Error("broken");
  };
  await launch({ url: "/staff/new" });
  await type("Name", "Mai");
  act(() => void present(() => <Broken />, { dismissible: false }));
  expect(screen.getByText(CRASHED)).toBeOnTheScreen();
  await tap("Close");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mai");
});
