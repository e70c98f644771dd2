import { dayText, personWeekText, weekText } from "@/lib/sharing/scheduleText";
import { anAssignment, aPerson, aShift, aWarehouse } from "../../support/builders";
import { english } from "../../support/wording";

const mai = aPerson("Mai", { phone: "+84 912 345 678" });
const obrien = aPerson("O'Brien");
const ravi = aPerson("Ravi");
const morning = aShift("2027-03-01", "06:00-14:00", { label: "A & B <dock>", notes: "Private" });
const late = aShift("2027-03-01", "14:00-22:00");
const night = aShift("2027-03-07", "22:00-05:30", { label: "Night" });
const data = {
  staff: [ravi, obrien, mai],
  shifts: [night, late, morning],
  assignments: [
    anAssignment(morning, obrien, "Confirmed"),
    anAssignment(morning, ravi, "Absent"),
    anAssignment(morning, mai),
    anAssignment(night, ravi),
  ],
};
const { records } = aWarehouse(data);

test("a day says who works, as typed, without phones, notes or who is absent", () => {
  expect(dayText(records, "2027-03-01", english)).toBe(
    `Schedule ${english.format.day("2027-03-01", "full")}

06:00–14:00 A & B <dock>
Mai, O'Brien

14:00–22:00
Nobody yet`
  );
});

test("a week lists its days with shifts, and Sunday's night only once", () => {
  expect(weekText(records, "2027-03-04", english)).toBe(`Schedule 1 Mar 2027–7 Mar 2027

■ Mon 1 Mar
06:00–14:00 A & B <dock>
Mai, O'Brien
14:00–22:00
Nobody yet

■ Sun 7 Mar
22:00–05:30\u00a0+1 Night
Ravi`);
  expect(weekText(records, "2027-03-08", english)).toBe(
    "Schedule 8 Mar 2027–14 Mar 2027\n\nNo shifts"
  );
});

test("a person's week has a line for every day, and an absence adds no hours", () => {
  expect(personWeekText(records, ravi, "2027-03-04", english)).toBe(`Ravi
Schedule 1 Mar 2027–7 Mar 2027

Mon 1 Mar: Absent (06:00–14:00 A & B <dock>)
Tue 2 Mar: Off
Wed 3 Mar: Off
Thu 4 Mar: Off
Fri 5 Mar: Off
Sat 6 Mar: Off
Sun 7 Mar: 22:00–05:30\u00a0+1 Night

1 shift, 7.5 h`);
});

test("samples are left out beside real shifts, and marked when alone", () => {
  const sam = aPerson("Sam", { isSample: true });
  const shifts = ["2027-03-01", "2027-03-08"].map(day =>
    aShift(day, "08:00-16:00", { isSample: true })
  );
  const mixed = aWarehouse({
    staff: [...data.staff, sam],
    shifts: [...data.shifts, ...shifts],
    assignments: [...data.assignments, ...shifts.map(shift => anAssignment(shift, sam))],
  }).records;
  for (const write of [dayText, weekText]) {
    expect(write(mixed, "2027-03-01", english)).toContain("Sample shifts are left out.");
    expect(write(mixed, "2027-03-01", english)).not.toMatch(/Sam\b/);
    expect(write(mixed, "2027-03-08", english)).toMatch(/Sample data[^]*Sam$/);
  }
  expect(personWeekText(mixed, sam, "2027-03-01", english)).toContain("Sample data");
});
