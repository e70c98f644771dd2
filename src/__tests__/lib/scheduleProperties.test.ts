import fc from "fast-check";
import { mark } from "@/lib/attendance/marks";
import { applyChange, idsOf, invertChange, isRefusal } from "@/lib/records/change";
import { ATTENDANCE } from "@/lib/records/model";
import { createRecords } from "@/lib/records/records";
import { placePerson, takeOffShift } from "@/lib/schedule/assignments";
import { copyShifts } from "@/lib/schedule/copy";
import { removeShifts } from "@/lib/schedule/removeShifts";
import { saveShift } from "@/lib/schedule/saveShift";
import { shiftsIn } from "@/lib/schedule/shifts";
import { deleteStaff, saveStaff } from "@/lib/staff/rules";
import { clockTime } from "@/lib/time/clockTime";
import { plusDays, weekOf } from "@/lib/time/days";
import { aDraft, aPerson, aPlan, aWarehouse, sortedById } from "../support/builders";

const dayIn = span => fc.integer({ min: 0, max: span }).map(days => plusDays("2027-02-27", days));
const time = fc
  .tuple(fc.integer({ min: 0, max: 23 }), fc.constantFrom(0, 0, 0, 1, 30, 59))
  .map(([hour, minute]) => clockTime(hour, minute));
const times = fc
  .tuple(time, time)
  .filter(([start, end]) => start !== end)
  .map(pair => pair.join("-"));

/** Every minute that a shift covers, found by walking the clock from its start to its end. */
function minutesCovered({ date, start, end }) {
  const minutes = [];
  const endOfDay = Date.parse(`1970-01-01T${end}Z`);
  for (let ms = Date.parse(`${date}T${start}Z`); ms % 86_400_000 !== endOfDay; ms += 60_000)
    minutes.push(ms);
  return minutes;
}

test("a save is blocked exactly when the two shifts share a minute", () => {
  const mai = aPerson("Mai");
  fc.assert(
    fc.property(dayIn(2), times, dayIn(2), times, (date, first, otherDate, second) => {
      const plan = aPlan([[date, first, [mai]]]);
      const draft = aDraft(otherDate, second, [mai]);
      const minutes = [plan.shifts[0], draft].flatMap(minutesCovered);
      expect(aWarehouse(plan).run(saveShift, draft).refused === "overlap").toBe(
        new Set(minutes).size < minutes.length
      );
    }),
    { seed: 1, numRuns: 600 }
  );
});

const crew = [..."ABCD"]
  .map(name => aPerson(name))
  .concat([..."XY"].map(name => aPerson(name, { isSample: true })));
const nth = (list, number) => list[number % list.length] ?? { id: "none", date: "2027-03-01" };

/** Each turns random numbers into a rule and its input. */
const STEPS = {
  create: (_, { day, hours, people }) => [saveShift, aDraft(day, hours, people)],
  repeat: (_, { day, hours, people, a, b }) => [
    saveShift,
    aDraft(day, hours, people, { repeatOn: [a % 7, b % 7] }),
  ],
  edit: ({ shifts }, { day, hours, people, a, b }) => [
    saveShift,
    aDraft(b % 2 ? day : nth(shifts, a).date, hours, people, { id: nth(shifts, a).id }),
  ],
  move: ({ shifts, assignments }, { a, b }) => [
    placePerson,
    {
      shiftId: nth(shifts, a).id,
      staffId: nth(assignments, b).staffId,
      fromAssignmentId: nth(assignments, b).id,
    },
  ],
  cover: ({ assignments }, { a, b }) => [
    placePerson,
    {
      shiftId: nth(assignments, a).shiftId,
      staffId: nth(crew, b).id,
      coversAssignmentId: nth(assignments, a).id,
    },
  ],
  mark: ({ assignments }, { a, b }) => [
    mark,
    { id: nth(assignments, a).id, status: nth(ATTENDANCE, b) },
  ],
  takeOff: ({ assignments }, { a }) => [takeOffShift, nth(assignments, a).id],
  copyWeek: (_, { day, a }) => [
    copyShifts,
    {
      source: weekOf(day),
      targets: [7, 14].map(days => plusDays(weekOf(day).from, days)),
      withPeople: a % 4 > 0,
    },
  ],
  copyDay: ({ shifts }, { day, a }) => [
    copyShifts,
    {
      source: { from: nth(shifts, a).date, to: nth(shifts, a).date },
      targets: [day],
      withPeople: true,
    },
  ],
  clear: (_, { day }) => [
    records => removeShifts(records, idsOf(shiftsIn(records, { from: day, to: day }))),
  ],
  setInactive: ({ staff }, { a, b }) => [
    saveStaff,
    { ...nth(staff, a), active: false, leaveComingShifts: b % 2 === 0 },
  ],
  remove: ({ staff }, { a }) => [deleteStaff, nth(staff, a).id],
};

function expectSound(warehouse) {
  const data = warehouse.data();
  const fresh = createRecords(data);
  const broken = data.assignments.filter(({ shiftId, staffId, coversAssignmentId }) => {
    const [shift, person] = [fresh.shifts.get(shiftId), fresh.staff.get(staffId)];
    const coverIsLost =
      coversAssignmentId && fresh.assignments.get(coversAssignmentId)?.shiftId !== shiftId;
    return !shift || !person || shift.isSample !== person.isSample || coverIsLost;
  });
  expect(broken).toEqual([]);
  for (const { id } of crew) {
    const own = fresh.assignments.by("staffId", id);
    expect(new Set(warehouse.records.assignments.by("staffId", id))).toEqual(new Set(own));
    const spans = own
      .map(one => fresh.shifts.get(one.shiftId))
      .map(({ date, start, end }) => [
        `${date} ${start}`,
        `${end < start ? plusDays(date, 1) : date} ${end}`,
      ])
      .sort();
    expect(spans.filter(([from], place) => place > 0 && from < spans[place - 1][1])).toEqual([]);
  }
}

test("no run of changes double-books anyone or leaves a dangling id, and undo is exact", () => {
  const step = fc.record({
    kind: fc.constantFrom("create", "create", "cover", ...Object.keys(STEPS)),
    day: dayIn(9),
    hours: times,
    people: fc.subarray(crew, { maxLength: 2 }),
    a: fc.nat(50),
    b: fc.nat(50),
    undo: fc.constantFrom(false, false, false, true),
  });
  const applied = new Set();
  fc.assert(
    fc.property(fc.array(step, { minLength: 15, maxLength: 30 }), steps => {
      const warehouse = aWarehouse({ staff: crew });
      for (const one of steps) {
        const before = sortedById(warehouse.data());
        const [rule, input] = STEPS[one.kind](before, one);
        const change = rule(warehouse.records, input, warehouse.context);
        if (isRefusal(change)) continue;
        applied.add(one.kind);
        const inverse = invertChange(warehouse.records, change);
        warehouse.records = applyChange(warehouse.records, change);
        expectSound(warehouse);
        if (!one.undo) continue;
        warehouse.records = applyChange(warehouse.records, inverse);
        expect(sortedById(warehouse.data())).toStrictEqual(before);
      }
    }),
    { seed: 2, numRuns: 80 }
  );
  expect(applied).toEqual(new Set(Object.keys(STEPS)));
});
