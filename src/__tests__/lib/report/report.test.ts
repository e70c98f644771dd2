import { BY_NAME, nextOrder, sortedRows } from "@/lib/report/order";
import { periodOf, rangeFault, stepped, switched, withEnd } from "@/lib/report/period";
import { unmarkedShifts } from "@/lib/report/report";
import { trendOf, worstBar } from "@/lib/report/trend";
import { monthOf, weekOf } from "@/lib/time/days";
import { anAssignment, aPerson, aShift } from "../../support/builders";
import { reportOn } from "../../support/reports";

const sora = aPerson("Sora");

/** One person's shifts, each as [date, times, status]. */
function worked(entries, person = sora) {
  const shifts = entries.map(([date, times]) => aShift(date, times, { isSample: person.isSample }));
  const assignments = shifts.map((shift, place) =>
    anAssignment(shift, person, entries[place][2] ?? "Confirmed")
  );
  return { staff: [person], shifts, assignments };
}

const together = (...parts) =>
  Object.fromEntries(Object.keys(parts[0]).map(key => [key, parts.flatMap(part => part[key])]));

test("a split day is one row of 2 shifts, 1 day and 8 hours", () => {
  const data = worked([
    ["2027-03-01", "06:00-10:00"],
    ["2027-03-01", "14:00-18:00"],
  ]);
  expect(reportOn(data).rows).toMatchObject([{ shifts: 2, days: 1, minutes: 480, rate: 1 }]);
});

test("all 8 hours of the night of 31 March are March's", () => {
  const data = worked([["2027-03-31", "22:00-06:00"]]);
  expect(reportOn(data).totals.minutes).toBe(480);
  expect(reportOn(data, { range: monthOf("2027-04-01") }).rows).toEqual([]);
});

test.each([
  ["2027-03-27", 7],
  ["2027-10-30", 9],
])("in Paris, the night of %s has %i hours, in the report and both files", (date, hours) => {
  setTimeZone("Europe/Paris");
  const report = reportOn(worked([[date, "22:00-06:00"]]), { range: monthOf(date) });
  expect(report.totals.minutes).toBe(hours * 60);
  for (const kind of ["summary", "details"])
    expect(report.csv(kind).lines).toMatchObject([{ Hours: String(hours) }]);
});

test.each([
  ["07:59", { shifts: 0, Scheduled: 0, Unmarked: 0 }],
  ["08:00", { shifts: 1, Scheduled: 1, Unmarked: 0 }],
  ["16:00", { shifts: 1, Scheduled: 0, Unmarked: 1 }],
])("at %s, Scheduled on 08:00-16:00 counts as %j", (time, totals) => {
  const data = worked([["2027-03-01", "08:00-16:00", "Scheduled"]]);
  const report = reportOn(data, { at: `2027-03-01T${time}` });
  expect(report.totals).toMatchObject({ ...totals, minutes: 0, rate: null });
  expect(unmarkedShifts(report)).toHaveLength(totals.Unmarked);
});

test("samples are left out of a period with real shifts, even under a role filter", () => {
  const sam = aPerson("Sora", { isSample: true, role: "Packing" });
  const samples = worked([["2027-03-01", "08:00-16:00"]], sam);
  const mixed = together(samples, worked([["2027-03-02", "08:00-16:00"]]));
  expect(reportOn(mixed)).toMatchObject({ samples: "leftOut", rows: [{ person: sora }] });
  expect(reportOn(mixed, { role: "Packing" }).rows).toEqual([]);
  expect(reportOn(mixed).csv("summary")).toMatchObject({
    name: "Attendance-2027-03-01-to-2027-03-31-samples-left-out.csv",
    lines: [{ Name: "Sora" }],
  });
  expect(reportOn(samples, { role: "Packing" }).csv("details").name).toBe(
    "Attendance-details-Packing-2027-03-01-to-2027-03-31-SAMPLE.csv"
  );
});

test("rows sort by any column, either way, with no rate last", () => {
  const one = (name, ...statuses) =>
    worked(
      statuses.map((status, day) => [`2027-03-0${day + 1}`, "08:00-16:00", status]),
      aPerson(name)
    );
  const data = together(
    one("Ana", "Scheduled"),
    one("Budi", "Confirmed"),
    one("Chen", "Confirmed", "Absent")
  );
  const { rows } = reportOn(data);
  const after = (...taps) =>
    sortedRows(rows, data.staff, taps.reduce(nextOrder, BY_NAME))
      .map(row => row.person.name)
      .join();
  expect(after()).toBe("Ana,Budi,Chen");
  expect(after("name")).toBe("Chen,Budi,Ana");
  expect(after("Absent")).toBe("Chen,Ana,Budi");
  expect(after("minutes")).toBe("Budi,Chen,Ana");
  expect(after("rate")).toBe("Chen,Budi,Ana");
  expect(after("rate", "rate")).toBe("Budi,Chen,Ana");
});

test.each([
  ["2027-03-31", "day", 31, "2027-03-02"],
  ["2028-02-29", "week", 53, "2027-03-07"],
  ["2029-02-28", "month", 24, "2027-03-31"],
])("from 1 March to %s, the chart has a bar a %s", (to, unit, count, worstEnds) => {
  const data = worked([["2027-03-02", "08:00-16:00", "Absent"]]);
  const trend = trendOf(reportOn(data, { range: { from: "2027-03-01", to } }));
  expect([trend.unit, trend.bars.length, worstBar(trend).range.to]).toEqual([
    unit,
    count,
    worstEnds,
  ]);
});

test("periods step, switch and keep their ends in order", () => {
  const march = monthOf("2027-03-01");
  expect(stepped(march, "month", -1)).toEqual({ from: "2027-02-01", to: "2027-02-28" });
  expect(stepped(weekOf("2027-03-01"), "week", 1)).toEqual(weekOf("2027-03-08"));
  expect(switched(march, "week", "2027-03-17")).toEqual(weekOf("2027-03-17"));
  expect(switched(march, "week", "2027-06-01")).toEqual(weekOf("2027-03-01"));
  expect(periodOf(withEnd(march, "to", "2027-03-07"))).toBe("week");
  expect(periodOf(withEnd(march, "to", "2027-03-08"))).toBe("range");
  expect(withEnd(march, "from", "2027-04-02")).toEqual({ from: "2027-04-02", to: "2027-04-02" });
  expect(rangeFault({ from: "2027-01-01", to: "2028-12-31" })).toBeNull();
  expect(rangeFault({ from: "2027-01-01", to: "2029-01-01" })).toBe("tooLong");
});
