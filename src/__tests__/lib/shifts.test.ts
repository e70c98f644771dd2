import { placePerson, takeOffShift } from "@/lib/schedule/assignments";
import { recentPatterns } from "@/lib/schedule/recentPatterns";
import { rosterAround } from "@/lib/schedule/roster";
import { marksLostBy, saveShift } from "@/lib/schedule/saveShift";
import { cautionsOn } from "@/lib/schedule/shiftCautions";
import { shiftsIn } from "@/lib/schedule/shifts";
import { fitOf } from "@/lib/schedule/workload";
import { weekOf } from "@/lib/time/days";
import { aDraft, aPerson, aPlan, aShift, aWarehouse } from "../support/builders";

const [mai, ravi] = [aPerson("Mai"), aPerson("Ravi")];

describe("overlap", () => {
  test.each([
    ["2027-03-01", "06:00-14:00", "2027-03-01", "14:00-22:00", undefined],
    ["2027-03-01", "22:00-04:00", "2027-03-01", "02:00-08:00", undefined],
    ["2027-03-01", "22:00-04:00", "2027-03-02", "02:00-08:00", "overlap"],
    ["2027-03-07", "22:00-06:00", "2027-03-08", "05:00-13:00", "overlap"],
    ["2027-03-08", "05:00-13:00", "2027-03-07", "22:00-06:00", "overlap"],
  ])("on %s %s, adding %s %s", (date, times, newDate, newTimes, refused) => {
    const warehouse = aWarehouse(aPlan([[date, times, [[mai, "Absent"]]]]));
    expect(warehouse.run(saveShift, aDraft(newDate, newTimes, [mai])).refused).toBe(refused);
    expect(warehouse.data().shifts).toHaveLength(refused ? 1 : 2);
  });

  test("a night belongs to the week it starts in", () => {
    const { records } = aWarehouse(aPlan([["2027-03-07", "22:00-06:00"]]));
    expect(shiftsIn(records, weekOf("2027-03-01"))).toHaveLength(1);
    expect(shiftsIn(records, weekOf("2027-03-08"))).toEqual([]);
  });

  test("an edit is checked against the person's other shifts, not against itself", () => {
    const plan = aPlan([
      ["2027-03-01", "08:00-12:00", [mai]],
      ["2027-03-01", "14:00-18:00", [mai]],
    ]);
    const warehouse = aWarehouse(plan);
    const { id } = plan.shifts[0];
    expect(warehouse.run(saveShift, aDraft("2027-03-01", "08:00-15:00", [mai], { id }))).toEqual({
      refused: "overlap",
      person: mai,
      clash: plan.shifts[1],
    });
    warehouse.run(saveShift, aDraft("2027-03-01", "08:00-12:00", [mai], { id, label: "Dock" }));
    expect(warehouse.records.shifts.get(id).label).toBe("Dock");
  });

  test("a repeat is made on each chosen weekday, or not at all if one overlaps", () => {
    const warehouse = aWarehouse(aPlan([["2027-03-05", "10:00-12:00", [mai]]]));
    const draft = repeatOn => aDraft("2027-03-03", "08:00-16:00", [mai], { repeatOn });
    expect(warehouse.run(saveShift, draft([0, 4])).refused).toBe("overlap");
    expect(warehouse.run(saveShift, draft([0, 6])).put.shifts.map(shift => shift.date)).toEqual([
      "2027-03-01",
      "2027-03-03",
      "2027-03-07",
    ]);
    expect(warehouse.data().assignments).toHaveLength(4);
  });
});

describe("editing", () => {
  const leaver = aPerson("Sora", { active: false });
  const plan = aPlan([
    ["2027-03-01", "08:00-16:00", [[mai, "Confirmed"], [leaver, "Absent"], ravi]],
  ]);
  const edit = (date, people) => aDraft(date, "09:00-17:00", people, { id: plan.shifts[0].id });

  test("keeps marks and the inactive people already on it", () => {
    const warehouse = aWarehouse(plan);
    expect(marksLostBy(warehouse.records, edit("2027-03-01", [mai, leaver]))).toEqual([]);
    warehouse.run(saveShift, edit("2027-03-01", [mai, leaver]));
    expect(warehouse.data().assignments).toEqual(plan.assignments.slice(0, 2));
  });

  test("a new date resets the marks", () => {
    const warehouse = aWarehouse(plan);
    const draft = edit("2027-03-02", [mai, leaver, ravi]);
    expect(marksLostBy(warehouse.records, draft)).toHaveLength(2);
    warehouse.run(saveShift, draft);
    expect(warehouse.data().assignments.map(one => one.status)).toEqual([
      "Scheduled",
      "Scheduled",
      "Scheduled",
    ]);
  });

  test("an inactive person cannot join a new shift", () => {
    expect(
      aWarehouse(plan).run(saveShift, aDraft("2027-03-03", "08:00-16:00", [leaver])).refused
    ).toBe("inactive");
  });

  test("a move may overlap the shift it leaves, and resets the mark", () => {
    const later = aShift("2027-03-01", "12:00-20:00");
    const warehouse = aWarehouse({ ...plan, shifts: [...plan.shifts, later] });
    const placement = { shiftId: later.id, staffId: mai.id };
    expect(warehouse.run(placePerson, placement).refused).toBe("overlap");
    warehouse.run(placePerson, { ...placement, fromAssignmentId: plan.assignments[0].id });
    expect(warehouse.records.assignments.by("staffId", mai.id)).toMatchObject([
      { shiftId: later.id, status: "Scheduled" },
    ]);
  });

  test("taking off someone who is covered leaves their cover in their place", () => {
    const budi = aPerson("Budi");
    const warehouse = aWarehouse({ ...plan, staff: [...plan.staff, budi] });
    const absence = plan.assignments[1];
    warehouse.run(placePerson, {
      shiftId: absence.shiftId,
      staffId: budi.id,
      coversAssignmentId: absence.id,
    });
    warehouse.run(takeOffShift, absence.id);
    expect(warehouse.records.assignments.by("staffId", budi.id)).toMatchObject([
      { coversAssignmentId: undefined },
    ]);
  });
});

test("a shift with a sample person is a sample, and the two kinds never mix", () => {
  const sample = aPerson("Sam", { isSample: true });
  const real = aShift("2027-03-02", "08:00-16:00");
  const warehouse = aWarehouse({ staff: [mai, sample], shifts: [real] });
  expect(warehouse.run(saveShift, aDraft("2027-03-01", "08:00-16:00", [mai, sample])).refused).toBe(
    "mixedSamples"
  );
  expect(
    warehouse.run(saveShift, aDraft(real.date, "08:00-16:00", [sample], { id: real.id })).refused
  ).toBe("mixedSamples");
  expect(warehouse.run(placePerson, { shiftId: real.id, staffId: sample.id }).refused).toBe(
    "mixedSamples"
  );
  const [made] = warehouse.run(saveShift, aDraft("2027-03-01", "08:00-16:00", [sample])).put.shifts;
  expect(
    warehouse.run(saveShift, aDraft(made.date, "08:00-16:00", [], { id: made.id })).put.shifts
  ).toMatchObject([{ isSample: true }]);
});

describe("cautions", () => {
  const days = (numbers, times, status) =>
    numbers.map(day => [`2027-03-0${day}`, times, [[mai, status]]]);
  const cautions = (rows, date, times) => {
    const duties = rosterAround(aWarehouse(aPlan(rows)).records, weekOf(date)).of(mai.id);
    return fitOf(duties, date, [aShift(date, times)]).cautions;
  };

  test.each([
    [
      "8 hours of rest before",
      days([1], "14:00-22:00"),
      "2027-03-02",
      "06:00-14:00",
      [{ kind: "shortRest", hours: 8 }],
    ],
    [
      "8 hours of rest after",
      days([2], "06:00-14:00"),
      "2027-03-01",
      "14:00-22:00",
      [{ kind: "shortRest", hours: 8 }],
    ],
    ["exactly 11 hours", days([1], "11:00-19:00"), "2027-03-02", "06:00-14:00", []],
    ["a split shift", days([1], "06:00-10:00"), "2027-03-01", "14:00-18:00", []],
    ["exactly 48 hours", days([1, 2, 3, 4, 5], "08:00-16:00"), "2027-03-06", "08:00-16:00", []],
    [
      "49 hours",
      days([1, 2, 3, 4, 5], "08:00-16:00"),
      "2027-03-06",
      "08:00-17:00",
      [{ kind: "longWeek", hours: 49 }],
    ],
    [
      "hours they are absent for",
      days([1, 2, 3, 4, 5, 6], "08:00-18:00", "Absent"),
      "2027-03-07",
      "08:00-16:00",
      [],
    ],
    [
      "a seventh day, across weeks",
      days([3, 4, 5, 7, 8, 9], "08:00-12:00"),
      "2027-03-06",
      "08:00-12:00",
      [{ kind: "longRun", days: 7 }],
    ],
  ])("%s", (_, rows, date, times, expected) =>
    expect(cautions(rows, date, times)).toEqual(expected)
  );

  test("rest is elapsed time when the clocks go forward", () => {
    setTimeZone("Europe/Paris");
    expect(cautions([["2027-03-27", "11:00-19:00", [mai]]], "2027-03-28", "06:00-14:00")).toEqual([
      { kind: "shortRest", hours: 10 },
    ]);
  });

  test("in a planned week, only the shift that crosses the line is flagged", () => {
    const plan = aPlan(days([1, 2, 3, 4, 5], "08:00-18:00"));
    const { records } = aWarehouse(plan);
    const roster = rosterAround(records, weekOf("2027-03-01"));
    expect(plan.shifts.map(shift => cautionsOn(records, roster, shift).length)).toEqual([
      0, 0, 0, 0, 1,
    ]);
  });
});

test("recent label and time pairs are offered once each, in the order of the day", () => {
  const { records } = aWarehouse(
    aPlan([
      ["2027-02-22", "14:00-22:00", [], { label: "Late" }],
      ["2027-02-23", "14:00-22:00", [], { label: "Late" }],
      ["2027-02-24", "06:00-14:00"],
      ["2026-01-01", "09:00-10:00"],
    ])
  );
  expect(recentPatterns(records, "2027-03-01")).toEqual([
    { label: "", start: "06:00", end: "14:00" },
    { label: "Late", start: "14:00", end: "22:00" },
  ]);
});
