import fc from "fast-check";
import { mark } from "@/lib/attendance/marks";
import { HOME_REACH_DAYS, overviewAt } from "@/lib/attendance/overview";
import { applyChange, invertChange } from "@/lib/records/change";
import { createRecords, toDataset } from "@/lib/records/records";
import { generateSamples } from "@/lib/samples/generate";
import { thingsToTry } from "@/lib/samples/thingsToTry";
import { removeShifts } from "@/lib/schedule/removeShifts";
import { plusDays } from "@/lib/time/days";
import { wallMinute } from "@/lib/time/span";
import { createRepository } from "@/storage/repository";
import { anAssignment, aShift, contextAt, someSettings } from "../support/builders";
import { PhoneStorage } from "../support/phoneStorage";

const TODAY = "2027-03-03";
const SINCE = plusDays(TODAY, -HOME_REACH_DAYS);
const context = contextAt(`${TODAY}T07:00`);

async function storing(history) {
  const { data } = await generateSamples({
    seed: 1,
    now: context.now,
    language: "en",
    crew: 20,
    history,
  });
  const storage = new PhoneStorage();
  const repository = createRepository(storage);
  await repository.open();
  await repository.replaceAll(data, someSettings());
  return storage;
}

/** What a start is shown first, if anything, and what it ends with. */
async function start(storage, since = SINCE) {
  const repository = createRepository(storage);
  let recent;
  const { data } = await repository.open({ since, show: async one => void (recent = one.data) });
  return { repository, recent, whole: data };
}

function idsFrom({ shifts, assignments }, since) {
  const ids = new Set(shifts.filter(shift => shift.date >= since).map(shift => shift.id));
  return [...ids, ...assignments.filter(one => ids.has(one.shiftId)).map(one => one.id)].join();
}

let year;
beforeAll(async () => {
  year = await storing(52);
});

test("Home is the same from the recent weeks as from the whole history", async () => {
  const { recent, whole } = await start(year.restart());
  const now = wallMinute(context.now);
  const home = data => [
    overviewAt(createRecords(data), now),
    thingsToTry(createRecords(data), TODAY, now),
  ];
  expect(home(recent)).toEqual(home(whole));
  expect(recent.assignments.length).toBeLessThan(whole.assignments.length / 2);
});

test("what is read before Home does not grow with the years", async () => {
  const { recent, whole } = await start(await storing(260));
  expect(whole.assignments.length).toBeGreaterThan(20_000);
  expect(recent.assignments.length + recent.shifts.length).toBeLessThan(3500);
});

test("a short history is read at once", async () => {
  expect((await start(await storing(2))).recent).toBeUndefined();
});

test("no run of changes hides a recent shift, or anyone on it, from a start", async () => {
  const CHANGES = {
    move: ({ shift, day }) => ({ put: { shifts: [{ ...shift, date: day }] } }),
    join: ({ shift, data }) => ({ put: { assignments: [anAssignment(shift, data.staff[0])] } }),
    reassign: ({ assignment, data }) => ({
      put: { assignments: [{ ...assignment, shiftId: data.shifts.at(-1).id }] },
    }),
    add: ({ day }) => ({ put: { shifts: [aShift(day, "06:00-14:00")] } }),
    mark: ({ records, assignment }) =>
      mark(records, { id: assignment.id, status: "Absent" }, context),
    remove: ({ records, shift }) => removeShifts(records, [shift.id]),
  };
  const daysBack = fc.integer({ min: -20, max: 200 }).map(days => plusDays(TODAY, -days));
  const step = fc.record({
    kind: fc.constantFrom(...Object.keys(CHANGES)),
    place: fc.nat(),
    day: daysBack,
    undo: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 8 }),
      daysBack,
      async (steps, since) => {
        const storage = year.restart();
        const { repository, whole } = await start(storage);
        let records = createRecords(whole);
        const save = async change => {
          await repository.save(change, records);
          records = applyChange(records, change);
        };
        for (const { kind, place, day, undo } of steps) {
          const data = toDataset(records);
          const shift = data.shifts[place % data.shifts.length];
          const assignment = data.assignments[place % data.assignments.length];
          const change = CHANGES[kind]({ records, data, shift, assignment, day });
          const inverse = invertChange(records, change);
          await save(change);
          if (undo) await save(inverse);
        }
        const { recent } = await start(storage.restart(), since);
        expect(idsFrom(recent, since)).toBe(idsFrom(toDataset(records), since));
        // A large change is shown from what the repository holds, so the two must agree.
        expect(
          JSON.stringify(repository.stored().data) === JSON.stringify(toDataset(records))
        ).toBe(true);
      }
    ),
    { seed: 3, numRuns: 40 }
  );
});

test("a manifest with no last days is read whole, and gains them at the next change", async () => {
  const storage = year.restart();
  const { schemaVersion, parts } = JSON.parse(storage.disk.get("manifest"));
  storage.disk.set("manifest", JSON.stringify({ schemaVersion, parts }));
  const { repository, recent, whole } = await start(storage);
  expect(recent).toBeUndefined();

  const records = createRecords(whole);
  const { id } = whole.assignments.at(-1);
  await repository.save(mark(records, { id, status: "Absent" }, context), records);
  const next = await start(storage.restart());
  expect(next.recent.assignments.length).toBeLessThan(whole.assignments.length / 2);
  expect(next.whole.assignments).toHaveLength(whole.assignments.length);
});
