import { applyChange, isRefusal } from "@/lib/records/change";
import { COLLECTIONS, EMPTY_DATASET } from "@/lib/records/model";
import { createRecords, toDataset } from "@/lib/records/records";

const STAMP = "2027-01-01T00:00:00.000Z";
let made = 0;

export const testId = () => `id${String(++made).padStart(19, "0")}`;

export const aPerson = (name, more = {}) => ({
  id: testId(),
  name,
  phone: "",
  role: "General",
  active: true,
  isSample: false,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...more,
});

/** aShift("2027-03-01", "08:00-16:00") */
export const aShift = (date, times, more = {}) => ({
  id: testId(),
  date,
  start: times.slice(0, 5),
  end: times.slice(6),
  label: "",
  isSample: false,
  updatedAt: STAMP,
  ...more,
});

export const anAssignment = (shift, person, status = "Scheduled", more = {}) => ({
  id: testId(),
  shiftId: shift.id,
  staffId: person.id,
  status,
  updatedAt: STAMP,
  ...more,
});

export const aDataset = (data = {}) => ({ ...EMPTY_DATASET, ...data });

export const someSettings = (more = {}) => ({
  language: "en",
  theme: "system",
  analyticsOptIn: false,
  installId: "test-install",
  ...more,
});

/** `at` is wall-clock, such as "2027-03-01T07:00". */
export const contextAt = at => ({ now: new Date(at), newId: testId });

/** For comparing data sets whatever order their records are in. */
export const sortedById = data =>
  Object.fromEntries(
    COLLECTIONS.map(name => [name, [...data[name]].sort((a, b) => (a.id < b.id ? -1 : 1))])
  );

/** Records that rules can be run against, as the store would. */
export function aWarehouse(data = {}, at = "2027-03-01T07:00") {
  const warehouse = {
    records: createRecords(aDataset(data)),
    context: contextAt(at),
    /** Runs `rule(records, input, context)`, applies its change, and returns it or the refusal. */
    run(rule, input) {
      const outcome = rule(warehouse.records, input, warehouse.context);
      if (!isRefusal(outcome)) warehouse.records = applyChange(warehouse.records, outcome);
      return outcome;
    },
    data: () => toDataset(warehouse.records),
  };
  return warehouse;
}

/** A shift form's values: aDraft("2027-03-01", "08:00-16:00", [mai]) */
export const aDraft = (date, times, people = [], more = {}) => ({
  date,
  start: times.slice(0, 5),
  end: times.slice(6),
  label: "",
  notes: "",
  staffIds: people.map(person => person.id),
  ...more,
});

/** Shifts and their assignments from rows of [date, times, people, shift fields]. A person may be [person, status]. */
export function aPlan(rows) {
  const shifts = rows.map(([date, times, , more]) => aShift(date, times, more));
  const crews = rows.map(([, , people = []]) => people.map(one => [one].flat()));
  return {
    staff: [...new Set(crews.flat().map(([person]) => person))],
    shifts,
    assignments: crews.flatMap((crew, row) =>
      crew.map(([person, status]) => anAssignment(shifts[row], person, status))
    ),
  };
}
