import fc from "fast-check";
import { personMonth } from "@/lib/attendance/personMonth";
import { ATTENDANCE, ROLES } from "@/lib/records/model";
import { trendOf } from "@/lib/report/trend";
import { monthOf, plusDays } from "@/lib/time/days";
import { anAssignment, aPerson, aShift } from "../../support/builders";
import { reportOn } from "../../support/reports";

const CREW = 5;
// Ten days that hold a clock change and a month's end.
const day = fc.nat(9).map(step => plusDays("2027-03-24", step));
const time = fc.constantFrom("00:00", "01:45", "06:00", "13:20", "14:00", "22:00");
const several = item => fc.array(item, { minLength: CREW, maxLength: CREW });

const cases = fc.record({
  zone: fc.constantFrom("Europe/Paris", "America/Los_Angeles", "Asia/Tokyo"),
  people: several(fc.record({ role: fc.constantFrom(...ROLES.slice(0, 2)), active: fc.boolean() })),
  plans: fc.array(
    fc.record({
      date: day,
      times: fc.uniqueArray(time, { minLength: 2, maxLength: 2 }),
      marks: several(fc.constantFrom(null, ...ATTENDANCE)),
    }),
    { maxLength: 30, size: "max" }
  ),
  ends: fc.tuple(day, day).map(ends => ends.sort()),
  at: fc.tuple(day, time).map(parts => parts.join("T")),
  role: fc.constantFrom(null, ...ROLES.slice(0, 2)),
  decimalComma: fc.boolean(),
});

/** Counts with nothing of the app's: only Date and filters. */
function recount({ shifts, assignments }, person, { from, to }, at) {
  const duties = assignments
    .filter(one => one.staffId === person.id)
    .map(({ shiftId, status }) => {
      const { date, start, end } = shifts.find(shift => shift.id === shiftId);
      const began = new Date(`${date}T${start}`);
      const ended = new Date(`${date}T${end}`);
      if (end < start) ended.setDate(ended.getDate() + 1);
      return { date, status, began, ended };
    })
    .filter(({ date, began }) => date >= from && date <= to && began <= new Date(at));
  const those = status => duties.filter(duty => duty.status === status);
  const [Confirmed, Absent] = [those("Confirmed").length, those("Absent").length];
  return {
    shifts: duties.length,
    Confirmed,
    Absent,
    Unmarked: those("Scheduled").filter(duty => duty.ended <= new Date(at)).length,
    days: new Set(those("Confirmed").map(duty => duty.date)).size,
    minutes: those("Confirmed").reduce((sum, duty) => sum + (duty.ended - duty.began) / 60_000, 0),
    rate: Confirmed + Absent ? Confirmed / (Confirmed + Absent) : null,
  };
}

const numberIn = cell => parseFloat(cell.replace(",", "."));
const sumOf = (items, pick) => items.reduce((sum, item) => sum + pick(item), 0);

test("the report, its chart, a person's page and both files agree with a plain recount", () => {
  fc.assert(
    fc.property(cases, ({ zone, people, plans, ends: [from, to], at, role, decimalComma }) => {
      setTimeZone(zone);
      const staff = people.map((more, place) => aPerson(`Worker ${place}`, more));
      const shifts = plans.map(({ date, times }) => aShift(date, times.join("-")));
      const assignments = plans.flatMap(({ marks }, turn) =>
        marks.flatMap((mark, place) =>
          mark ? [anAssignment(shifts[turn], staff[place], mark)] : []
        )
      );
      const data = { staff, shifts, assignments };
      const range = { from, to };
      const expected = staff
        .filter(person => !role || person.role === role)
        .map(person => ({ person, ...recount(data, person, range, at) }))
        .filter(row => row.shifts > 0);

      const report = reportOn(data, { range, role, at });
      expect(report.rows).toMatchObject(expected);
      for (const key of ["shifts", "Confirmed", "Absent", "Unmarked", "days", "minutes"])
        expect(report.totals[key]).toBe(sumOf(expected, row => row[key]));
      expect(sumOf(trendOf(report).bars, bar => bar.total)).toBe(report.totals.shifts);

      const summary = report.csv("summary", decimalComma).lines;
      const details = report.csv("details", decimalComma).lines;
      expect([summary.length, details.length]).toEqual([expected.length, report.totals.shifts]);
      for (const [place, { person, ...row }] of expected.entries()) {
        const { Name, Shifts, Confirmed, Absent, Unmarked, Days, Hours, Rate } = summary[place];
        const counts = [row.Confirmed, row.Absent, row.Unmarked];
        expect([Name, Shifts, Days, Confirmed, Absent, Unmarked]).toEqual(
          [person.name, row.shifts, row.days, ...counts].map(String)
        );
        expect(numberIn(Hours)).toBeCloseTo(row.minutes / 60, 2);
        if (row.rate === null) expect(Rate).toBe("");
        else expect(Math.abs(numberIn(Rate) - row.rate * 100)).toBeLessThan(0.051);

        const own = details.filter(line => line.Name === person.name);
        const having = status => own.filter(line => line.Status === status).length;
        expect(["Confirmed", "Absent", "Unmarked"].map(having)).toEqual(counts);
        expect(sumOf(own, line => numberIn(line.Hours))).toBeCloseTo(row.minutes / 60, 2);

        const { Confirmed: came, Absent: missed, rate } = recount(data, person, monthOf(from), at);
        expect(personMonth(report.records, person.id, from, report.now)).toMatchObject({
          counts: { Confirmed: came, Absent: missed },
          rate,
        });
      }
    }),
    { seed: 2027, numRuns: 200 }
  );
});
