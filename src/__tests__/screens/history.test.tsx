import { fireEvent } from "expo-router/testing-library";
import { plusDays } from "@/lib/time/days";
import { launch, relaunch, screen, settle, storedData, tap } from "../support/app";
import { aPerson, aPlan } from "../support/builders";
import { phoneStorage } from "../support/phoneStorage";

const crew = ["Mai", "Duc", "Lan", "Kim"].map(name => [aPerson(name), "Confirmed"]);
const data = aPlan([
  ...Array.from({ length: 400 }, (_, day) => [
    plusDays("2027-03-01", day - 400),
    "06:00-14:00",
    crew,
  ]),
  ["2027-03-01", "06:00-14:00", crew.map(([person]) => person)],
]);

/** Holds back the oldest assignments until the result is called. */
function holdHistory() {
  let release;
  const held = new Promise(resolve => (release = resolve));
  const getItem = phoneStorage.getItem.bind(phoneStorage);
  const spy = jest
    .spyOn(phoneStorage, "getItem")
    .mockImplementation(async key => (key === "assignments" && (await held), getItem(key)));
  return async () => {
    spy.mockRestore();
    release();
    await settle();
  };
}

beforeEach(() => launch({ data }));

test("Home shows before the history is in, and so does today's roll call", async () => {
  const release = holdHistory();
  await relaunch();
  fireEvent.press(screen.getByTestId("current-shift"));
  await settle();
  expect(screen.getAllByTestId("roll-call-row")).toHaveLength(4);

  await tap("Confirm the rest");
  await release();
  expect(screen.getByLabelText("4 Confirmed")).toBeTruthy();
  const { assignments } = await storedData();
  expect(assignments.filter(one => one.status === "Confirmed")).toHaveLength(401 * 4);
});

test("an old shift's roll call waits for the history, and is never shown as empty", async () => {
  const release = holdHistory();
  await relaunch({ url: `/shift/${data.shifts[0].id}` });
  expect(screen.getByLabelText("Loading")).toBeTruthy();
  await release();
  expect(screen.getAllByTestId("roll-call-row")).toHaveLength(4);
});

test("a report opened by a link never shows a part of the history", async () => {
  const release = holdHistory();
  await relaunch({ url: "/attendance?from=2026-03-01&to=2026-03-31" });
  expect(screen.getByLabelText("Loading")).toBeTruthy();
  await release();
  expect(screen.getByTestId("report-totals")).toHaveTextContent(/124/);
});

test("damage in the history is reported, and nothing is written", async () => {
  phoneStorage.disk.set("assignments", '[{"id":');
  const before = new Map(phoneStorage.disk);
  await relaunch();
  expect(screen.getByText("Your records could not be read")).toBeTruthy();
  expect(phoneStorage.disk).toEqual(before);
});
