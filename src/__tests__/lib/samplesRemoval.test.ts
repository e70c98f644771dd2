import fc from "fast-check";
import { confirmTheRest, mark } from "@/lib/attendance/marks";
import { saveAnnouncement } from "@/lib/operations/announcements";
import { closeCheck, recordCount, saveCheck } from "@/lib/operations/checks";
import { recordPacked, savePackingOrder } from "@/lib/operations/packingOrders";
import { completeReceipt, reopenReceipt, saveReceipt } from "@/lib/operations/receipts";
import { isRefusal, sizeOf } from "@/lib/records/change";
import { ATTENDANCE, perCollection } from "@/lib/records/model";
import { hasSamples, removeSamples, replaceSamples } from "@/lib/samples/changes";
import { generateSamples } from "@/lib/samples/generate";
import { COUNTED } from "@/lib/samples/plan";
import { placePerson, takeOffShift } from "@/lib/schedule/assignments";
import { copyShifts } from "@/lib/schedule/copy";
import { removeShifts } from "@/lib/schedule/removeShifts";
import { saveShift } from "@/lib/schedule/saveShift";
import { deleteStaff, saveStaff } from "@/lib/staff/rules";
import { dayOf, plusDays, weekOf } from "@/lib/time/days";
import { aDraft, aWarehouse, sortedById, testId } from "../support/builders";
import { always, options, request } from "../support/samples";

beforeAll(() => setTimeZone("Europe/Paris"));

/** Real records of every kind, with photos, in the week before the samples' first. */
async function realRecords({ seed, now, language }) {
  const earlier = new Date(now.getTime() - 21 * 86_400_000);
  const { data } = await generateSamples({ seed: seed ^ 1, now: earlier, language });
  return perCollection(name =>
    data[name].map(one => (COUNTED.includes(name) ? { ...one, isSample: false } : one))
  );
}

const lines = [{ lineId: null, sku: "NEW-1", name: "Tape", quantity: 4 }];

/** `sample(collection)` picks a sample record, and `anyone` is a real or a sample person. */
const EDITS = {
  rename: ({ sample }) => [saveStaff, { ...sample("staff"), name: "Mai", photoFile: "new.jpg" }],
  leave: ({ sample }) => [
    saveStaff,
    { ...sample("staff"), active: false, leaveComingShifts: true },
  ],
  deleteLeaver: ({ samples }) => [deleteStaff, samples.staff.find(one => !one.active)?.id],
  newShift: ({ sample, anyone, day }) => [
    saveShift,
    aDraft(day, "15:00-16:00", [sample("staff"), anyone], { repeatOn: [0, 3] }),
  ],
  editShift: ({ sample, anyone, day }) => [
    saveShift,
    aDraft(day, "15:00-16:00", [anyone], { id: sample("shifts").id }),
  ],
  duplicateEmpty: ({ day }) => [saveShift, aDraft(day, "06:00-14:00", [], { fromSample: true })],
  deleteShift: ({ sample }) => [removeShifts, [sample("shifts").id]],
  joinAnyShift: ({ sample, anyShift }) => [
    placePerson,
    { shiftId: anyShift.id, staffId: sample("staff").id },
  ],
  cover({ sample, anyone }) {
    const { id, shiftId } = sample("assignments");
    return [placePerson, { shiftId, staffId: anyone.id, coversAssignmentId: id }];
  },
  move({ sample, anyShift }) {
    const { id, staffId } = sample("assignments");
    return [placePerson, { shiftId: anyShift.id, staffId, fromAssignmentId: id }];
  },
  mark: ({ sample, n }) => [mark, { id: sample("assignments").id, status: ATTENDANCE[n % 3] }],
  confirm: ({ samples }) => [confirmTheRest, samples.shifts.at(-1).id],
  takeOff: ({ sample }) => [takeOffShift, sample("assignments").id],
  copyWeek: ({ today, day, n }) => [
    copyShifts,
    { source: weekOf(today), targets: [weekOf(day).from], withPeople: n % 2 === 0 },
  ],
  copyDay: ({ today, day }) => [
    copyShifts,
    { source: { from: today, to: today }, targets: [day], withPeople: true },
  ],
  editReceipt: ({ sample }) => [saveReceipt, { ...sample("receipts"), lines }],
  complete: ({ sample }) => [completeReceipt, sample("receipts").id],
  reopen: ({ sample }) => [reopenReceipt, sample("receipts").id],
  newCheck: ({ sample, day }) => [
    saveCheck,
    { id: testId(), isNew: true, zone: "Z", date: day, staffId: sample("staff").id, lines },
  ],
  editCheck: ({ sample, anyone, n }) => [
    saveCheck,
    { ...sample("checks"), staffId: n % 3 ? anyone.id : null, lines },
  ],
  count: ({ sample, n }) => [recordCount, { itemId: sample("checkItems").id, quantity: n }],
  close: ({ sample }) => [closeCheck, { id: sample("checks").id, evenIfUncounted: true }],
  newOrder: ({ sample }) => [
    savePackingOrder,
    { ...sample("packingOrders"), id: testId(), isNew: true, staffId: sample("staff").id, lines },
  ],
  editOrder: ({ sample, anyone, n }) => [
    savePackingOrder,
    { ...sample("packingOrders"), staffId: n % 3 ? anyone.id : null, lines },
  ],
  pack: ({ sample, n }) => [recordPacked, { itemId: sample("packingItems").id, quantity: n }],
  editNotice: ({ sample }) => [saveAnnouncement, { ...sample("announcements"), title: "Ours" }],
  joinRealOrder: ({ sample, real }) => [
    savePackingOrder,
    { ...real.packingOrders[0], staffId: sample("staff").id, lines },
  ],
  joinRealCheck: ({ sample, real }) => [
    saveCheck,
    { ...real.checks.at(-1), staffId: sample("staff").id, lines },
  ],
};

const edits = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(EDITS)),
    n: fc.nat(999),
    // Reaches back among the real shifts, and on into the empty weeks.
    days: fc.integer({ min: -28, max: 21 }),
  }),
  { minLength: 25, maxLength: 40 }
);

test("generating, any edits and copies of samples, and removing leave just the real records", async () => {
  const changed = new Set();
  await always({ ...request, edits }, 30, async input => {
    const real = await realRecords(input);
    const realIds = new Set(Object.values(real).flatMap(list => list.map(one => one.id)));
    const warehouse = aWarehouse(structuredClone(real), input.now);
    const today = dayOf(input.now);
    warehouse.run(replaceSamples, (await generateSamples(input)).data);
    for (const { kind, n, days } of input.edits) {
      const all = warehouse.data();
      const samples = perCollection(name => all[name].filter(one => !realIds.has(one.id)));
      const nth = list => list[n % list.length];
      const [rule, given] = EDITS[kind]({
        n,
        real,
        samples,
        today,
        day: plusDays(today, days),
        sample: name => nth(samples[name]),
        anyone: nth(all.staff),
        anyShift: nth(all.shifts),
      });
      const outcome = warehouse.run(rule, given);
      if (!isRefusal(outcome) && sizeOf(outcome) > 0) changed.add(kind);
    }
    warehouse.run(removeSamples);
    expect(warehouse.data()).toEqual(real);
    expect(hasSamples(warehouse.records)).toBe(false);
  });
  expect(Object.keys(EDITS).filter(kind => !changed.has(kind))).toEqual([
    "joinRealOrder",
    "joinRealCheck",
  ]);
});

test("generating again leaves just the new samples beside the real records", () =>
  always({ ...request, ...options }, 10, async input => {
    const real = await realRecords(input);
    const warehouse = aWarehouse(real, input.now);
    for (const crew of [input.crew, 12, 12]) {
      const { data } = await generateSamples({ ...input, crew });
      warehouse.run(replaceSamples, data);
      const both = perCollection(name => [...real[name], ...data[name]]);
      expect(sortedById(warehouse.data())).toEqual(sortedById(both));
    }
  }));
