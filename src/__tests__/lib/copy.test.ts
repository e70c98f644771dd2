import { copyShifts, lastPlannedWeek, previewCopy } from "@/lib/schedule/copy";
import { crewOf, shiftsIn } from "@/lib/schedule/shifts";
import { daysIn, weekOf } from "@/lib/time/days";
import { anAssignment, aPerson, aPlan, aWarehouse } from "../support/builders";

const [mai, ravi, budi] = ["Mai", "Ravi", "Budi"].map(name => aPerson(name));
const toNextWeek = { source: weekOf("2027-03-01"), targets: ["2027-03-08"], withPeople: true };
const nextWeek = warehouse => shiftsIn(warehouse.records, weekOf("2027-03-08"));
const names = (warehouse, shift) =>
  crewOf(warehouse.records, shift.id).map(({ person }) => person.name);

test("a week of 21 shifts copied twice gives 21, all Scheduled", () => {
  const rows = daysIn(weekOf("2027-03-01")).flatMap(day => [
    [day, "06:00-14:00", [[mai, "Confirmed"]]],
    [day, "14:00-22:00", [[ravi, "Absent"]]],
    [day, "22:00-06:00", [budi]],
  ]);
  const warehouse = aWarehouse(aPlan(rows));
  const { assignments } = warehouse.run(copyShifts, toNextWeek).put;
  expect(assignments.map(one => one.status)).toEqual(Array(21).fill("Scheduled"));
  expect(previewCopy(warehouse.records, toNextWeek).alreadyThere).toHaveLength(21);
  expect(warehouse.run(copyShifts, toNextWeek).put).toEqual({ shifts: [], assignments: [] });
  expect(nextWeek(warehouse)).toHaveLength(21);
});

test("06:00 is still 06:00 across a clock change", () => {
  setTimeZone("Europe/Paris");
  const warehouse = aWarehouse(aPlan([["2027-03-22", "06:00-14:00", [mai]]]));
  const { shifts } = warehouse.run(copyShifts, {
    ...toNextWeek,
    source: weekOf("2027-03-22"),
    targets: ["2027-03-29", "2027-04-05"],
  }).put;
  expect(shifts).toMatchObject([
    { date: "2027-03-29", start: "06:00" },
    { date: "2027-04-05", start: "06:00" },
  ]);
});

test("the preview names who is skipped and why, and who gets a caution", () => {
  const leaver = aPerson("Sora", { active: false });
  const plan = aPlan([
    ["2027-03-01", "05:00-13:00", [mai, ravi, budi, leaver]],
    ["2027-03-07", "22:00-06:00", [ravi]],
    ["2027-03-07", "14:00-22:00", [budi]],
  ]);
  const preview = previewCopy(aWarehouse(plan).records, toNextWeek);
  expect(preview.inactive).toEqual([leaver]);
  expect(preview.overlapping).toMatchObject([{ person: ravi, clash: plan.shifts[1] }]);
  expect(preview.cautions).toMatchObject([
    { person: budi, caution: { kind: "shortRest", hours: 7 } },
  ]);
  expect([preview.shifts.length, preview.assignments.length]).toEqual([3, 4]);
});

test("a copy takes the usual person and leaves the cover out", () => {
  const plan = aPlan([["2027-03-01", "06:00-14:00", [[mai, "Absent"]]]]);
  const cover = anAssignment(plan.shifts[0], ravi, "Confirmed", {
    coversAssignmentId: plan.assignments[0].id,
  });
  const warehouse = aWarehouse({
    ...plan,
    staff: [mai, ravi],
    assignments: [...plan.assignments, cover],
  });
  warehouse.run(copyShifts, toNextWeek);
  expect(names(warehouse, nextWeek(warehouse)[0])).toEqual(["Mai"]);
});

test("shifts copied without people get them from a later copy, and two alike stay two", () => {
  const warehouse = aWarehouse(
    aPlan([
      ["2027-03-01", "06:00-14:00", [mai]],
      ["2027-03-01", "06:00-14:00", [ravi]],
    ])
  );
  warehouse.run(copyShifts, { ...toNextWeek, withPeople: false });
  expect(nextWeek(warehouse).map(shift => names(warehouse, shift))).toEqual([[], []]);
  warehouse.run(copyShifts, toNextWeek);
  expect(nextWeek(warehouse).map(shift => names(warehouse, shift))).toEqual([["Mai"], ["Ravi"]]);
});

test("a sample is never already there for a real shift, and its copy is a sample", () => {
  const warehouse = aWarehouse(
    aPlan([
      ["2027-03-01", "06:00-14:00", [mai]],
      ["2027-03-08", "06:00-14:00", [], { isSample: true }],
      ["2027-03-02", "06:00-14:00", [], { isSample: true }],
    ])
  );
  expect(warehouse.run(copyShifts, toNextWeek).put.shifts).toMatchObject([
    { date: "2027-03-08", isSample: false },
    { date: "2027-03-09", isSample: true },
  ]);
});

test("after a holiday, the week before it is offered", () => {
  const { records } = aWarehouse(aPlan([["2027-03-03", "06:00-14:00"]]));
  expect(lastPlannedWeek(records, "2027-03-17")).toEqual(weekOf("2027-03-01"));
  expect(lastPlannedWeek(records, "2027-03-03")).toBeUndefined();
});

test("a shift that is already there gets the people it lacks, and keeps its marks", () => {
  const plan = aPlan([
    ["2027-03-01", "06:00-14:00", [mai, ravi]],
    ["2027-03-08", "06:00-14:00", [[mai, "Absent"]]],
  ]);
  const warehouse = aWarehouse(plan);
  expect(previewCopy(warehouse.records, toNextWeek).overlapping).toEqual([]);
  warehouse.run(copyShifts, toNextWeek);
  expect(warehouse.records.assignments.by("shiftId", plan.shifts[1].id)).toMatchObject([
    { status: "Absent" },
    { staffId: ravi.id },
  ]);
});

test("of two shifts alike, the one that is missing is the one that is copied", () => {
  const warehouse = aWarehouse(
    aPlan([
      ["2027-03-01", "06:00-14:00", [mai]],
      ["2027-03-01", "06:00-14:00", [ravi]],
      ["2027-03-08", "06:00-14:00", [ravi]],
    ])
  );
  warehouse.run(copyShifts, toNextWeek);
  expect(nextWeek(warehouse).map(shift => names(warehouse, shift))).toEqual([["Ravi"], ["Mai"]]);
});

test("the preview sees short rest before a shift that is already planned", () => {
  const { records } = aWarehouse(
    aPlan([
      ["2027-03-01", "22:00-06:00", [mai]],
      ["2027-03-09", "08:00-16:00", [mai]],
    ])
  );
  expect(previewCopy(records, toNextWeek).cautions).toMatchObject([
    { caution: { kind: "shortRest", hours: 2 } },
  ]);
});
