import fc from "fast-check";
import { findCover, needsCover, standInFor } from "@/lib/attendance/cover";
import { confirmTheRest, mark, markAbsent } from "@/lib/attendance/marks";
import { overviewAt } from "@/lib/attendance/overview";
import { personMonth } from "@/lib/attendance/personMonth";
import { tally } from "@/lib/attendance/tally";
import { ATTENDANCE } from "@/lib/records/model";
import { placePerson } from "@/lib/schedule/assignments";
import { plusDays } from "@/lib/time/days";
import { wallMinute } from "@/lib/time/span";
import { aPerson, aPlan, aWarehouse } from "../support/builders";

const at = time => wallMinute(new Date(time));
const budi = aPerson("Budi");

test("at 02:00 last night is running, apart from today's totals", () => {
  const plan = aPlan([
    ["2027-03-01", "22:00-06:00", [budi]],
    ["2027-03-02", "14:00-22:00", [budi]],
  ]);
  const warehouse = aWarehouse(plan, "2027-03-02T02:00");
  warehouse.run(mark, { id: plan.assignments[0].id, status: "Confirmed" });
  expect(overviewAt(warehouse.records, at("2027-03-02T02:00"))).toMatchObject({
    current: [plan.shifts[0]],
    today: [plan.shifts[1]],
    totals: { Confirmed: 0, Scheduled: 1, Absent: 0 },
  });
});

test("the next shift joins the running one at handover, and stands alone between shifts", () => {
  const plan = aPlan([
    ["2027-03-01", "22:00-06:00"],
    ["2027-03-02", "06:00-14:00"],
    ["2027-03-04", "06:00-14:00"],
  ]);
  const current = time => overviewAt(aWarehouse(plan).records, at(time)).current;
  expect(current("2027-03-02T05:40")).toEqual(plan.shifts.slice(0, 2));
  expect(current("2027-03-02T14:00")).toEqual([plan.shifts[2]]);
});

test("Home points out unmarked, uncovered and unstaffed shifts and an empty next week", () => {
  const plan = aPlan([
    ["2027-02-10", "06:00-14:00", [budi]],
    ["2027-02-26", "06:00-14:00", [budi]],
    ["2027-03-02", "06:00-14:00", [[budi, "Absent"]]],
    ["2027-03-03", "06:00-14:00"],
  ]);
  const ravi = aPerson("Ravi");
  const warehouse = aWarehouse({ ...plan, staff: [budi, ravi] });
  const overview = () => overviewAt(warehouse.records, at("2027-03-01T07:00"));
  expect(overview()).toMatchObject({
    unmarked: [plan.shifts[1]],
    uncovered: [{ shift: plan.shifts[2] }],
    unstaffed: [plan.shifts[3]],
    emptyNextWeek: "2027-03-08",
  });
  warehouse.run(placePerson, {
    shiftId: plan.shifts[2].id,
    staffId: ravi.id,
    coversAssignmentId: plan.assignments[2].id,
  });
  expect(overview().uncovered).toEqual([]);
  expect(
    warehouse.records.assignments.by("shiftId", plan.shifts[2].id).map(one => one.status)
  ).toEqual(["Absent", "Scheduled"]);
});

test("confirming the rest of 15 with 1 Absent gives 14 and 1, and touches no other shift", () => {
  const crew = Array.from({ length: 14 }, (_, number) => aPerson(`Packer ${number}`));
  const plan = aPlan([
    ["2027-03-01", "06:00-14:00", [[budi, "Absent"], ...crew]],
    ["2027-03-02", "06:00-14:00", crew],
  ]);
  const warehouse = aWarehouse(plan);
  warehouse.run(confirmTheRest, plan.shifts[0].id);
  expect(
    plan.shifts.map(shift => tally(warehouse.records.assignments.by("shiftId", shift.id)))
  ).toEqual([
    { Confirmed: 14, Absent: 1, Scheduled: 0 },
    { Confirmed: 0, Absent: 0, Scheduled: 14 },
  ]);
});

test("time off marks every shift in the range but one that was already worked", () => {
  const plan = aPlan([
    ["2027-03-01", "00:00-04:00", [[budi, "Confirmed"]]],
    ["2027-03-01", "14:00-18:00", [[budi, "Confirmed"]]],
    ["2027-03-02", "22:00-06:00", [budi]],
    ["2027-03-03", "22:00-06:00", [budi]],
  ]);
  const warehouse = aWarehouse(plan);
  warehouse.run(markAbsent, { staffId: budi.id, from: "2027-03-01", to: "2027-03-02" });
  expect(warehouse.data().assignments.map(one => one.status)).toEqual([
    "Confirmed",
    "Absent",
    "Absent",
    "Scheduled",
  ]);
});

test("cover is ranked rested, same role, fewest hours, with anyone absent that day last", () => {
  const packer = (name, more) => aPerson(name, { role: "Packing", ...more });
  const [sick, alsoSick, tired, double, busy, idle, clashing, colleague] = [
    "Sick",
    "Also sick",
    "Tired",
    "Double",
    "Busy",
    "Idle",
    "Clashing",
    "Colleague",
  ].map(name => packer(name));
  const plan = aPlan([
    ["2027-03-03", "06:00-14:00", [[sick, "Absent"], colleague]],
    ["2027-03-03", "14:00-22:00", [[alsoSick, "Absent"], double]],
    ["2027-03-02", "14:00-22:00", [tired]],
    ["2027-03-01", "06:00-14:00", [busy]],
    ["2027-03-02", "23:00-07:00", [clashing]],
  ]);
  const staff = [
    ...plan.staff,
    aPerson("Other role"),
    idle,
    packer("Left", { active: false }),
    packer("Sample", { isSample: true }),
  ];
  const { free, unavailable } = findCover(
    aWarehouse({ ...plan, staff }).records,
    { assignment: plan.assignments[0], shift: plan.shifts[0] },
    staff
  );
  expect(free.map(({ person, rested }) => [person.name, rested])).toEqual([
    ["Idle", true],
    ["Busy", true],
    ["Other role", true],
    ["Double", false],
    ["Tired", false],
    ["Also sick", false],
  ]);
  expect(unavailable).toEqual({ onThisShift: 1, overlap: 1, inactive: 1 });
});

test("Home and the person's page agree with a plain recount", () => {
  const people = ["Mai", "Ravi", "Sora"].map(name => aPerson(name));
  const row = fc.tuple(
    fc.integer({ min: 0, max: 5 }).map(days => plusDays("2027-02-26", days)),
    fc.constantFrom("06:00-14:00", "14:00-22:00", "22:00-06:00"),
    fc.uniqueArray(fc.tuple(fc.constantFrom(...people), fc.constantFrom(...ATTENDANCE)), {
      selector: ([person]) => person.id,
      maxLength: 3,
    })
  );
  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 12 }),
      fc.constantFrom("02:00", "06:00", "23:00"),
      (rows, time) => {
        const { records } = aWarehouse(aPlan(rows));
        const now = `2027-03-02T${time}`;
        const marks = rows.flatMap(([date, times, crew]) =>
          crew.map(([person, status]) => ({
            date,
            starts: `${date}T${times.slice(0, 5)}`,
            person,
            status,
          }))
        );
        const recount = kept =>
          Object.fromEntries(
            ATTENDANCE.map(status => [
              status,
              marks.filter(one => one.status === status && kept(one)).length,
            ])
          );
        expect(overviewAt(records, at(now)).totals).toEqual(
          recount(one => one.date === "2027-03-02")
        );
        for (const person of people) {
          const counts = recount(
            one => one.person === person && one.date >= "2027-03-01" && one.starts <= now
          );
          const marked = counts.Confirmed + counts.Absent;
          expect(personMonth(records, person.id, "2027-03-15", at(now))).toMatchObject({
            counts,
            rate: marked ? counts.Confirmed / marked : null,
          });
        }
      }
    ),
    { seed: 4, numRuns: 150 }
  );
});

test("someone who missed last night is not offered as rested", () => {
  const [mai, ravi] = [aPerson("Mai"), aPerson("Ravi")];
  const plan = aPlan([
    ["2027-03-02", "06:00-14:00", [[mai, "Absent"]]],
    ["2027-03-01", "22:00-06:00", [[ravi, "Absent"], budi]],
  ]);
  const absence = { assignment: plan.assignments[0], shift: plan.shifts[0] };
  expect(findCover(aWarehouse(plan).records, absence, plan.staff).free).toMatchObject([
    { person: budi },
    { person: ravi, rested: false, absentLastShift: true },
  ]);
});

test("cover follows the marks: an absent cover needs their own, until the first mark is corrected", () => {
  const plan = aPlan([
    [
      "2027-03-02",
      "06:00-14:00",
      [
        [budi, "Absent"],
        [aPerson("Ravi"), "Absent"],
      ],
    ],
  ]);
  const [absence, cover] = plan.assignments;
  cover.coversAssignmentId = absence.id;
  const warehouse = aWarehouse(plan);
  expect(standInFor(warehouse.records, absence)).toBeUndefined();
  expect(plan.assignments.map(one => needsCover(warehouse.records, one))).toEqual([false, true]);
  warehouse.run(mark, { id: absence.id, status: "Confirmed" });
  expect(needsCover(warehouse.records, cover)).toBe(false);
});

test("samples hide neither the next real shift nor an empty next week", () => {
  const sample = { isSample: true };
  const plan = aPlan([
    ["2027-03-01", "14:00-22:00"],
    ["2027-03-01", "06:00-14:00", [], sample],
    ["2027-03-08", "06:00-14:00", [], sample],
  ]);
  expect(overviewAt(aWarehouse(plan).records, at("2027-03-01T07:00"))).toMatchObject({
    current: plan.shifts.slice(0, 2),
    emptyNextWeek: "2027-03-08",
  });
});
