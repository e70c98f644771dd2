import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { launch, screen, tap, within } from "../support/app";
import { anAssignment, aPerson, aShift } from "../support/builders";
import { disk } from "../support/phoneFiles";
import { lastShared } from "../support/shared";

const mai = aPerson("Mai", { role: "Packing" });
const ravi = aPerson("Ravi", { active: false });
const [first, second, february] = ["2027-03-01", "2027-03-02", "2027-02-26"].map(day =>
  aShift(day, "08:00-15:30", { label: "Dock" })
);
const data = {
  staff: [ravi, mai],
  shifts: [first, second, february],
  assignments: [
    anAssignment(first, mai, "Confirmed"),
    anAssignment(first, ravi, "Absent"),
    anAssignment(second, ravi, "Confirmed"),
    anAssignment(february, mai),
  ],
};

const open = (query = "", more = {}) =>
  launch({ data: { ...data, ...more }, url: `/attendance${query}`, at: "2027-03-10T09:00" });

const rows = () => screen.queryAllByTestId("report-row");

beforeEach(() => jest.clearAllMocks());

test("it opens on this month, filters by role, and a row opens the person", async () => {
  await open();
  expect(screen.getByText("March 2027")).toBeOnTheScreen();
  expect(screen.getByTestId("report-totals")).toHaveTextContent(
    "67%RateConfirmed2Absent1Unmarked03Shifts2Days worked15Confirmed hours"
  );
  expect(rows()[1]).toHaveTextContent(/RaviGeneral · Inactive50%2Shifts1Confirmed1Absent/);
  await tap("Receiving");
  expect(screen.getByText(/^Nobody with this role/)).toBeOnTheScreen();
  await tap("Packing");
  expect(rows()).toHaveLength(1);
  await tap(rows()[0]);
  expect(screen).toHavePathname(`/staff/${mai.id}`);
});

test("Export CSV shares the table in the order shown", async () => {
  await open();
  await tap("Absent", "radio");
  await tap("Export CSV");
  expect(lastShared()).toMatchObject({
    name: "Attendance-2027-03-01-to-2027-03-31.csv",
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    text: [
      "\ufeffName,Role,Shifts,Confirmed,Absent,Unmarked,Days,Hours,Rate",
      "Ravi,General,2,1,1,0,1,7.5,50%",
      "Mai,Packing,1,1,0,0,1,7.5,100%",
      "",
    ].join("\r\n"),
  });
});

test("the phone's region decides the separators, whatever the app's language", async () => {
  await open();
  const usual = getLocales();
  getLocales.mockReturnValue([{ languageCode: "de", regionCode: "DE", decimalSeparator: "," }]);
  await tap("Export details");
  getLocales.mockReturnValue(usual);
  expect(lastShared().text).toContain("2027-03-01;08:00;15:30;Dock;Mai;Packing;Confirmed;7,5;");
});

test("a full disk shows a toast and leaves no partial file", async () => {
  await open();
  disk.full = true;
  await tap("Export details");
  expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
  expect(disk.namesIn("cache")).toEqual([]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test("an unmarked shift is pointed out before an export, and counts once it is marked", async () => {
  await open();
  await tap("Previous month");
  await tap("Export CSV");
  await tap("Mark them");
  expect(screen).toHavePathname(`/shift/${february.id}`);
  expect(shareAsync).not.toHaveBeenCalled();
  await tap(/^Confirm (the rest|everyone|all)/);
  await tap("Back");
  await tap("Export CSV");
  expect(lastShared().text).toContain("Mai,Packing,1,1,0,0,1,7.5,100%");
});

test("several unmarked shifts are listed, each leading to its roll call", async () => {
  const assignments = [...data.assignments, anAssignment(second, mai)];
  await open("?from=2027-02-01&to=2027-03-31", { assignments });
  await tap(/2 shifts have unmarked people/);
  await tap(screen.getByText("Tue 2 Mar · 08:00–15:30"));
  expect(screen).toHavePathname(`/shift/${second.id}`);
});

test("any dates can be picked", async () => {
  await open();
  await tap("Any dates");
  await tap(/^From:/);
  await tap(/^Tuesday,? 2 March/);
  expect(screen).toHaveSearchParams({ from: "2027-03-02", to: "2027-03-31" });
  expect(rows().map(row => within(row).queryByText("Ravi") !== null)).toEqual([true]);
});

test.each([
  ["?from=1900-01-01&to=2999-12-31", /^A report covers up to 731 days/],
  ["?from=2027-03-09&to=2027-03-01", /^The first day is after the last/],
  ["?from=2027-02-30&to=2027-03-31", /^Nothing here/],
  ["?from=2027-04-01&to=2027-04-30", /^A shift counts once it has started/],
])("%s says why there is nothing to export", async (query, message) => {
  await open(query);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText("Export CSV")).toBeNull();
});
