import { confirmTheRest, mark } from "@/lib/attendance/marks";
import { applyChange, idsOf } from "@/lib/records/change";
import { createRecords, toDataset } from "@/lib/records/records";
import { generateSamples } from "@/lib/samples/generate";
import { copyShifts } from "@/lib/schedule/copy";
import { removeShifts } from "@/lib/schedule/removeShifts";
import { saveShift } from "@/lib/schedule/saveShift";
import { deleteStaff, saveStaff } from "@/lib/staff/rules";
import { weekOf } from "@/lib/time/days";
import { createRepository } from "@/storage/repository";
import { aDataset, aDraft, aPerson, contextAt, someSettings } from "../support/builders";
import { PhoneStorage } from "../support/phoneStorage";

const context = contextAt("2027-03-03T07:00");
const history = async (crew, weeks) =>
  (await generateSamples({ seed: 1, now: context.now, language: "hi", crew, history: weeks })).data;
const reopen = storage => createRepository(storage.restart()).open();
const largestValue = storage =>
  Math.max(...[...storage.disk.values()].map(value => Buffer.byteLength(value)));

// Text compares in a moment, where toEqual takes seconds on this many records.
const expectSame = (actual, expected) =>
  expect(JSON.stringify(actual) === JSON.stringify(expected)).toBe(true);

async function opened(storage) {
  const repository = createRepository(storage);
  return { repository, records: createRecords((await repository.open()).data) };
}

async function storing(data) {
  const storage = new PhoneStorage();
  await (await opened(storage)).repository.replaceAll(data, someSettings());
  return storage;
}

function unlistedKeys(storage) {
  const { parts = {} } = JSON.parse(storage.disk.get("manifest") ?? "{}");
  const listed = ["manifest", ...Object.values(parts).flat()];
  return [...storage.disk.keys()].filter(key => !listed.includes(key));
}

test("60 staff and three years are read back whole, and a mark is one small write", async () => {
  const data = await history(60, 156);
  const storage = await storing(data);
  expect(data.assignments.length).toBeGreaterThan(40_000);
  expectSame((await reopen(storage)).data, aDataset(data));
  expect(largestValue(storage)).toBeLessThan(500_000);

  const { repository, records } = await opened(storage);
  storage.writes = [];
  await repository.save(
    mark(records, { id: data.assignments.at(-1).id, status: "Absent" }, context),
    records
  );
  expect(storage.writes).toHaveLength(1);
});

test("a part whose records grow is split, in order, before it passes 500 KB", async () => {
  const { shifts } = await history(12, 30);
  const storage = await storing(aDataset({ shifts }));
  const { repository, records } = await opened(storage);
  const grown = shifts.map(shift => ({ ...shift, notes: "語".repeat(2000) }));
  await repository.save({ put: { shifts: grown } }, records);
  expectSame((await reopen(storage)).data.shifts, grown);
  expect(largestValue(storage)).toBeLessThan(500_000);
});

const saving = rule => async (repository, records, data) => {
  const change = rule(records, data);
  await repository.save(change, records);
  return { data: toDataset(applyChange(records, change)) };
};

const KINDS = {
  "a mark": saving((records, data) =>
    mark(records, { id: data.assignments.at(-1).id, status: "Absent" }, context)
  ),
  "confirming the rest": saving((records, data) =>
    confirmTheRest(records, data.shifts.at(-1).id, context)
  ),
  "a new person": saving(records =>
    saveStaff(records, { name: "Mai", phone: "", role: "General", active: true }, context)
  ),
  "a new shift": saving((records, data) =>
    saveShift(
      records,
      aDraft(
        "2027-04-01",
        "06:00-14:00",
        data.staff.filter(person => person.active)
      ),
      context
    )
  ),
  "a copy into many weeks": saving(records =>
    copyShifts(
      records,
      {
        source: weekOf("2027-03-01"),
        targets: ["2027-03-08", "2027-03-15", "2027-03-22"],
        withPeople: true,
      },
      context
    )
  ),
  "clearing every shift": saving((records, data) => removeShifts(records, idsOf(data.shifts))),
  "deleting a leaver": saving((records, data) =>
    deleteStaff(records, data.staff.find(person => !person.active).id, context)
  ),
  "shrinking a value to almost nothing": saving((_, data) => ({
    remove: { staff: idsOf(data.staff.slice(1)) },
  })),
  "a setting": async repository => {
    const settings = someSettings({ theme: "dark" });
    await repository.saveSettings(settings);
    return { settings };
  },
  "replacing everything": async repository => {
    const next = {
      data: aDataset({ staff: [aPerson("Mai")] }),
      settings: someSettings({ language: "ja" }),
    };
    await repository.replaceAll(next.data, next.settings);
    return next;
  },
};

describe.each(["kill", "full"])("with a fault (%s) at every write", fault => {
  async function tryEveryWrite(start, run) {
    const before = await reopen(start);
    for (let nth = 0; ; nth += 1) {
      const storage = start.restart();
      const { repository, records } = await opened(storage);
      storage.writes = [];
      storage.failFrom(nth, fault);
      const acknowledged = await run(repository, records, before.data).catch(() => null);
      const next = storage.restart();
      expectSame(await createRepository(next).open(), { ...before, ...acknowledged });
      expect(unlistedKeys(next)).toEqual([]);
      if (storage.writes.length <= nth) {
        expect([nth > 0, acknowledged !== null]).toEqual([true, true]);
        return;
      }
      if (acknowledged || fault === "kill") continue;
      // Once there is space again, the same change goes through without a restart.
      storage.fault = null;
      const retried = await run(repository, records, before.data);
      expectSame(await reopen(storage), { ...before, ...retried });
    }
  }

  let usual;
  beforeAll(async () => {
    usual = await storing(await history(30, 16));
  });

  test.each(Object.keys(KINDS))("%s is all there if acknowledged, and otherwise not at all", kind =>
    tryEveryWrite(usual, KINDS[kind])
  );
  test.each(["a new person", "a setting", "replacing everything"])(
    "so is %s on a new phone",
    kind => tryEveryWrite(new PhoneStorage(), KINDS[kind])
  );
});

describe("unreadable data", () => {
  const DAMAGE = {
    "a missing part": disk => disk.delete("assignments"),
    "a part cut short": disk => disk.set("staff", '[{"id":'),
    "a part that is not a list": disk => disk.set("shifts", "{}"),
    "a part too big to read": disk => disk.set("staff", `[${" ".repeat(3_000_000)}]`),
    "a lost manifest": disk => disk.delete("manifest"),
    "a garbled manifest": disk => disk.set("manifest", "}{"),
  };

  test.each(Object.keys(DAMAGE))(
    "%s is never taken for empty, and only a finished restore replaces it",
    async kind => {
      const storage = (await storing(await history(12, 2))).restart();
      DAMAGE[kind](storage.disk);
      const damaged = new Map(storage.disk);
      const repository = createRepository(storage);
      await expect(repository.open()).rejects.toMatchObject({ reason: "damaged" });
      const data = aDataset({ staff: [aPerson("Mai")] });
      await expect(repository.save({ put: data }, createRecords(aDataset()))).rejects.toThrow();
      await expect(repository.saveSettings(someSettings())).rejects.toThrow();
      storage.failFrom(2);
      await expect(repository.replaceAll(data, someSettings())).rejects.toThrow();
      expect(storage.disk).toEqual(damaged);

      storage.fault = null;
      await repository.replaceAll(data, someSettings());
      expect((await reopen(storage)).data).toEqual(data);
      expect(unlistedKeys(storage)).toEqual([]);
    }
  );

  test("a newer version's data is left alone", async () => {
    const storage = new PhoneStorage();
    storage.disk.set("manifest", '{"schemaVersion":2}');
    await expect(createRepository(storage).open()).rejects.toMatchObject({ reason: "newer" });
    expect(storage.writes).toEqual([]);
  });
});
