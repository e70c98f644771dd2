import { deepEqual } from "node:assert";
import fc from "fast-check";
import { unzipSync } from "fflate";
import { planRestore, readBackup } from "@/lib/backup";
import * as model from "@/lib/records/model";
import { generateSamples } from "@/lib/samples/generate";
import { backupOf, contentsOf, EXPORTED_AT, jpeg, sourceOf } from "../../support/backups";
import { aDataset, someSettings, testId } from "../../support/builders";

const { LIMITS } = model;
const oneOf = values => fc.constantFrom(...values);
const maybe = value => fc.oneof(value, oneOf([null, undefined]));
const unit = fc.oneof(
  oneOf([...'"\\\n\r\0\u2028\ufeff],} é🧊', "\ud83d"]),
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 })
);
// A unit may be two characters long.
const text = (max, minLength = 0) => fc.string({ unit, minLength, maxLength: max / 2 });
const moment = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2099-01-01"), noInvalidDate: true })
  .map(date => date.toISOString());
const day = moment.map(iso => iso.slice(0, 10));
const quantity = min => fc.integer({ min, max: LIMITS.quantity });
const [isSample, needed, optional] = [fc.boolean(), text(LIMITS.text, 1), maybe(text(LIMITS.text))];
const notes = maybe(text(LIMITS.notes));

const fieldsOf = link => ({
  staff: {
    name: text(LIMITS.name, 1),
    phone: oneOf(["", "+12025550101"]),
    role: oneOf(model.ROLES),
    active: fc.boolean(),
    photoFile: maybe(oneOf(Object.keys(PHOTOS))),
    isSample,
    createdAt: moment,
    updatedAt: moment,
  },
  shifts: {
    date: day,
    start: oneOf(["00:00", "06:00", "22:30"]),
    end: oneOf(["05:59", "14:00", "23:59"]),
    label: text(LIMITS.label),
    notes,
    isSample,
    updatedAt: moment,
  },
  assignments: {
    shiftId: link("shifts"),
    staffId: link("staff"),
    status: oneOf(model.ATTENDANCE),
    coversAssignmentId: maybe(link("assignments")),
    updatedAt: moment,
  },
  receipts: {
    supplierName: needed,
    supplierContact: optional,
    referenceNo: needed,
    receivedDate: day,
    status: oneOf(model.RECEIPT_STATUSES),
    completedAt: maybe(moment),
    notes,
    isSample,
  },
  receiptLines: {
    receiptId: link("receipts"),
    sku: needed,
    productName: optional,
    quantity: quantity(1),
  },
  checks: {
    zone: needed,
    date: day,
    counterStaffId: maybe(link("staff")),
    status: oneOf(model.CHECK_STATUSES),
    closedAt: maybe(moment),
    isSample,
  },
  checkItems: {
    checkId: link("checks"),
    sku: needed,
    name: optional,
    expectedQty: quantity(0),
    actualQty: maybe(quantity(0)),
  },
  packingOrders: {
    orderNo: needed,
    destination: optional,
    priority: oneOf(model.PRIORITIES),
    assigneeStaffId: maybe(link("staff")),
    dueDate: maybe(day),
    isSample,
    createdAt: moment,
  },
  packingItems: {
    orderId: link("packingOrders"),
    sku: needed,
    name: optional,
    requiredQty: quantity(9),
    packedQty: fc.nat(9),
  },
  announcements: {
    title: text(LIMITS.title, 1),
    body: text(LIMITS.notes),
    type: oneOf(model.ANNOUNCEMENT_TYPES),
    createdAt: moment,
    isSample,
  },
});

const PHOTOS = { "a.jpg": jpeg(1), "-b_.jpg": jpeg(2), "c.jpeg": jpeg(3) };

const anyDataset = fc
  .record(model.perCollection(() => fc.integer({ min: 1, max: 5 })))
  .chain(sizes => {
    const ids = model.perCollection(name => Array.from({ length: sizes[name] }, testId));
    const fields = fieldsOf(name => oneOf(ids[name]));
    const records = name =>
      ids[name].map(id => fc.record({ id: fc.constant(id), ...fields[name] }));
    return fc.record(model.perCollection(name => fc.tuple(...records(name))));
  });

const anySettings = fc.record({
  language: oneOf(model.LANGUAGES),
  theme: oneOf(model.THEME_CHOICES),
  analyticsOptIn: fc.boolean(),
  lastBackupAt: maybe(moment),
  installId: needed,
});

test("any data set comes back unchanged, but for the install id and the analytics choice", async () => {
  const own = { installId: "this-phone", analyticsOptIn: false };
  const property = fc.asyncProperty(anyDataset, anySettings, async (data, settings) => {
    const written = {};
    const folder = {
      list: async () => [],
      write: async (name, bytes) => void (written[name] = bytes),
    };
    const backup = await readBackup(sourceOf(await backupOf(data, PHOTOS, settings)));
    const plan = await planRestore(backup, folder, testId);
    await plan.writePhotos();
    expect(plan.data).toEqual(data);
    expect(plan.settingsFrom(someSettings(own))).toEqual({ ...settings, ...own });
    const used = data.staff.flatMap(person => person.photoFile ?? []);
    expect(written).toEqual(Object.fromEntries(used.map(name => [name, PHOTOS[name]])));
  });
  await fc.assert(property, { seed: 6, numRuns: 100 });
});

test("an empty data set comes back empty", async () => {
  expect(await contentsOf(await backupOf({}))).toMatchObject({
    data: aDataset(),
    exportedAt: EXPORTED_AT,
  });
});

test("a year of records and a large photo come back, with progress that only rises", async () => {
  const now = new Date(EXPORTED_AT);
  const samples = await generateSamples({ seed: 3, now, language: "hi", crew: 30, history: 52 });
  const photos = Object.fromEntries(samples.photos);
  const [first] = samples.photos.keys();
  const noise = Array.from({ length: 200_000 }, (_, at) => (at * at) % 251);
  photos[first] = Uint8Array.from([...photos[first], ...noise]);
  const zip = await backupOf(samples.data, photos);

  const shares = [];
  const backup = await readBackup(sourceOf(zip), share => shares.push(share));
  deepEqual(backup.data, JSON.parse(JSON.stringify(samples.data)));
  expect(Buffer.compare(await backup.photos.get(first)(), photos[first])).toBe(0);
  expect(Object.keys(unzipSync(zip))).toHaveLength(samples.photos.size + 1);
  expect(shares.length).toBeGreaterThan(10);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
});
