import { anAssignment, aPerson, aShift } from "../../support/builders";
import { reportOn } from "../../support/reports";

const mai = aPerson("Nguyễn Thị Mai", { role: "Packing" });
const ravi = aPerson("Ravi", { active: false });
const shifts = ["01", "02", "03"].map(day =>
  aShift(`2027-03-${day}`, "22:00-05:20", { label: "Night" })
);
const absence = anAssignment(shifts[0], mai, "Absent");
const { csv } = reportOn({
  staff: [mai, ravi],
  shifts,
  assignments: [
    absence,
    anAssignment(shifts[0], ravi, "Scheduled", { coversAssignmentId: absence.id }),
    anAssignment(shifts[1], mai, "Confirmed"),
    anAssignment(shifts[2], mai, "Confirmed"),
  ],
});

const fileOf = (...lines) => `\ufeff${lines.join("\r\n")}\r\n`;

test("the summary has a byte order mark, English columns, and keeps someone inactive", () => {
  expect(csv("summary").text).toBe(
    fileOf(
      "Name,Role,Shifts,Confirmed,Absent,Unmarked,Days,Hours,Rate",
      "Nguyễn Thị Mai,Packing,3,2,1,0,2,14.67,66.7%",
      "Ravi,General,1,0,0,1,0,0,"
    )
  );
});

test("a region with a decimal comma gets semicolons", () => {
  expect(csv("summary", true).text).toContain("Nguyễn Thị Mai;Packing;3;2;1;0;2;14,67;66,7%\r\n");
});

test("the details have one line an assignment, with hours only where Confirmed", () => {
  expect(csv("details").text).toBe(
    fileOf(
      "Date,Start,End,Shift,Name,Role,Status,Hours,Covering for",
      "2027-03-01,22:00,05:20,Night,Nguyễn Thị Mai,Packing,Absent,0,",
      "2027-03-01,22:00,05:20,Night,Ravi,General,Unmarked,0,Nguyễn Thị Mai",
      "2027-03-02,22:00,05:20,Night,Nguyễn Thị Mai,Packing,Confirmed,7.3333,",
      "2027-03-03,22:00,05:20,Night,Nguyễn Thị Mai,Packing,Confirmed,7.3333,"
    )
  );
});

function oneShiftOf(staff, label = "") {
  const shift = aShift("2027-03-01", "08:00-16:00", { label });
  const assignments = staff.map(person => anAssignment(shift, person));
  return reportOn({ staff, shifts: [shift], assignments });
}

test.each([
  ...["=1+1", "+1", "-1+1", "@SUM(A1)", "＝1+1", "=1+1\nx", "6-2", "007"].map(one => [
    one,
    `'${one}`,
  ]),
  ...["O'Brien", 'Mai "M" Tran', "Tran, Mai", "a;=1+1", "Jean-Luc"].map(one => [one, one]),
])("%j reaches a spreadsheet as the text %j", (typed, cell) => {
  const report = oneShiftOf([aPerson(typed)], typed);
  for (const decimalComma of [false, true]) {
    expect(report.csv("summary", decimalComma).lines).toMatchObject([{ Name: cell }]);
    expect(report.csv("details", decimalComma).lines).toMatchObject([{ Name: cell, Shift: cell }]);
  }
});

test("a name with the other separator in it is quoted", () => {
  expect(oneShiftOf([aPerson("a;=1+1")]).csv("summary").text).toContain('"a;=1+1",');
  expect(oneShiftOf([aPerson("a,=1+1")]).csv("summary", true).text).toContain('"a,=1+1";');
});

test("namesakes are told apart", () => {
  const staff = ["555 0143", "555 0199"].map(phone => aPerson("Mai", { phone }));
  expect(oneShiftOf(staff).csv("summary").lines).toMatchObject([
    { Name: "Mai (…0143)" },
    { Name: "Mai (…0199)" },
  ]);
});

test.each([999, 2500])("a file of %i lines, written in pieces, is whole", count => {
  const staff = Array.from({ length: count }, (_, place) => aPerson(`Worker ${place}`));
  const { text, lines } = oneShiftOf(staff).csv("details");
  expect(lines.map(line => line.Name)).toEqual(staff.map(person => person.name));
  expect(text.split("\r\n")).toHaveLength(count + 2);
});
