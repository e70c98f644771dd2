import { act, fireEvent } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { AppState } from "react-native";
import { launch, screen, settle, storedData, tap, type, within } from "../support/app";
import { aPerson, aPlan } from "../support/builders";
import { phoneStorage } from "../support/phoneStorage";

const crew = ["Mai", "Ravi", "Sora"].map(name => aPerson(name));
const [mai, ravi] = crew;
const row = place => within(screen.getAllByTestId("roll-call-row")[place]);
const markRow = (place, status) => tap(row(place).getByRole("radio", { name: status }));

async function fillShift(start, end, names) {
  await type("Start", start);
  await type("End", end);
  await tap(/^Crew/);
  for (const name of names) await tap(new RegExp(name), "checkbox");
  await tap(/^Done/);
}

test("acceptance 3 and 5: three people on a shift, then marked, and counted on Home", async () => {
  await launch({ url: "/schedule", data: { staff: crew } });
  await tap("New shift");
  await fillShift("8", "1600", ["Mai", "Ravi", "Sora"]);
  const save = screen.getByRole("button", { name: "Save" });
  fireEvent.press(save);
  await tap(save);
  expect((await storedData()).shifts).toMatchObject([
    { date: "2027-03-01", start: "08:00", end: "16:00" },
  ]);
  expect(within(screen.getByTestId("shift-block")).getByLabelText("3 people")).toHaveTextContent(
    /3$/
  );

  await tap(screen.getByTestId("shift-block"));
  expect(screen.getAllByRole("radio", { name: "Scheduled", checked: true })).toHaveLength(3);
  expect(screen.getByText(/^This shift has not started/)).toBeOnTheScreen();
  selectionAsync.mockClear();
  await markRow(0, "Absent");
  await markRow(1, "Confirmed");
  expect(selectionAsync).toHaveBeenCalledTimes(2);
  await tap("Back");
  await tap("Home", "tab");
  for (const count of ["1 Confirmed", "1 Scheduled", "1 Absent"]) {
    expect(within(screen.getByTestId("today-totals")).getByLabelText(count)).toBeOnTheScreen();
    expect(within(screen.getByTestId("shift-block")).getByText(count)).toBeOnTheScreen();
  }
});

test("acceptance 4: an overlap is named and blocks the save", async () => {
  await launch({
    url: "/shift/new?date=2027-03-01",
    data: aPlan([["2027-03-01", "08:00-16:00", [mai], { label: "Dock" }]]),
  });
  await fillShift("12:00", "20:00", ["Mai"]);
  await tap("Save");
  expect(
    screen.getByText(/^Mai would overlap with Dock, Mon,? 1 Mar 08:00–16:00\.$/)
  ).toBeOnTheScreen();
  expect((await storedData()).shifts).toHaveLength(1);
});

test("bad times are refused beside the field, and an overnight shift says so", async () => {
  await launch({ url: "/shift/new" });
  await type("Start", "8");
  await type("End", "25:00");
  await tap("Save");
  expect(screen.getByText(/^Enter a time from/)).toBeOnTheScreen();
  await type("End", "08:00");
  expect(screen.getByText("The end must differ from the start.")).toBeOnTheScreen();
  await tap("Pick the end time");
  await tap("06");
  await tap("06:30");
  expect(screen.getByText("Ends the next day (+1) and lasts 22.5 h")).toBeOnTheScreen();
});

test("a mark that cannot be written leaves the row as it was", async () => {
  const data = aPlan([["2027-03-01", "06:00-14:00", [mai]]]);
  await launch({ url: `/shift/${data.shifts[0].id}`, data });
  phoneStorage.failFrom(0);
  await markRow(0, "Confirmed");
  expect(row(0).getByRole("radio", { checked: true })).toHaveTextContent("Scheduled");
  expect(screen.getByTestId("toast")).toHaveTextContent(/Not saved/);
});

test("taking a marked person off, or changing the date, asks first", async () => {
  const data = aPlan([
    [
      "2027-03-01",
      "06:00-14:00",
      [
        [mai, "Confirmed"],
        [ravi, "Absent"],
      ],
    ],
  ]);
  await launch({ url: `/shift/${data.shifts[0].id}/edit`, data });
  await fillShift("6", "14", ["Mai"]);
  await tap("Save");
  expect(screen.getByText("The attendance mark goes for: Mai.")).toBeOnTheScreen();
  await tap("Cancel");
  await tap(/^Date/);
  await tap(/Monday,? 15 March/);
  await tap("Save");
  await tap("Change date");
  expect(await storedData()).toMatchObject({
    shifts: [{ date: "2027-03-15" }],
    assignments: [{ staffId: ravi.id, status: "Scheduled" }],
  });
});

test("clearing a marked week asks, and Undo stays in the week's menu after the toast has gone", async () => {
  const data = aPlan([["2027-03-01", "06:00-14:00", [[mai, "Confirmed"]]]]);
  await launch({ url: "/schedule", data });
  await tap("Week actions");
  await tap("Clear this week");
  expect(screen.getByText("1 attendance mark goes too.")).toBeOnTheScreen();
  await tap("Clear");
  await settle(5000);
  expect([screen.queryByTestId("toast"), (await storedData()).shifts]).toEqual([null, []]);
  await tap("Week actions");
  await tap(/^Undo/);
  expect(await storedData()).toMatchObject(data);
});

test("the picker keeps samples and real people apart, and says why", async () => {
  await launch({ url: "/shift/new", data: { staff: [mai, aPerson("Sam", { isSample: true })] } });
  await tap(/^Crew/);
  await tap(/Sam/, "checkbox");
  expect(screen.queryByRole("checkbox", { name: /Mai/ })).toBeNull();
  expect(screen.getByText(/^Only sample people are offered/)).toBeOnTheScreen();
  await tap(/^Done/);
  expect(screen.getByText(/^With a sample person on it/)).toBeOnTheScreen();
});

test("today follows midnight and a return from the background", async () => {
  await launch({ at: "2027-03-01T23:59" });
  await settle(25_000);
  expect(screen.getByText(/^Tuesday,? 2 March$/)).toBeOnTheScreen();
  jest.setSystemTime(new Date("2027-03-05T09:00"));
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === "change" && listener("active")
    )
  );
  expect(screen.getByText(/^Friday,? 5 March$/)).toBeOnTheScreen();
});

test.each([
  "/shift/nope",
  "/shift/nope/edit",
  "/staff/nope",
  "/shift/new?date=2027-02-30",
  "/schedule?date=soon",
])("%s gets a friendly page", async url => {
  await launch({ url });
  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
