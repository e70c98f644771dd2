import { readPhoto, writePhoto } from "@/device/photoStore";
import { toDataset } from "@/lib/records/records";
import { createRepository } from "@/storage/repository";
import { checkBackup, makeBackup, restoreBackup } from "@/store/backup";
import { openRecords, replaceEverything } from "@/store/lifecycle";
import { inTurn, repository } from "@/store/queue";
import { currentRecords, recordsStore } from "@/store/records";
import { backupOf, fixture, jpeg, sourceOf } from "../support/backups";
import { aDataset, aPerson, aPlan, someSettings } from "../support/builders";
import { disk, File } from "../support/phoneFiles";
import { phoneStorage } from "../support/phoneStorage";

jest.mock("@/device/fonts", () => ({
  loadIcons: async () => {},
  loadTypeface: async () => "system",
}));

// "mai.jpg" is another picture on each side, and "duc.jpg" the same.
const oldCrew = ["mai", "duc", "old"].map(name => aPerson(name, { photoFile: `${name}.jpg` }));
const OLD = {
  data: aDataset(aPlan([["2027-03-01", "08:00-16:00", oldCrew]])),
  photos: { "mai.jpg": jpeg(1), "duc.jpg": jpeg(2), "old.jpg": jpeg(3) },
  settings: someSettings({ theme: "light" }),
};
const { data } = JSON.parse(fixture("version1/expected.json"));
const NEW = {
  data: { ...data, staff: [...data.staff, aPerson("new", { photoFile: "new.jpg" })] },
  photos: { "mai.jpg": jpeg(4), "duc.jpg": jpeg(2), "new.jpg": jpeg(5) },
  settings: someSettings({ theme: "dark" }),
};

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.restoreAllMocks());

/** Starts as a new process would, knowing only what is on the disk. */
async function start() {
  phoneStorage.cache.clear();
  Object.assign(repository, createRepository(phoneStorage));
  recordsStore.setState(recordsStore.getInitialState());
  await openRecords();
  await inTurn(async () => {});
}

async function install({ data, photos, settings }) {
  phoneStorage.reset();
  disk.reset();
  await start();
  const writePhotos = async () => {
    for (const [name, bytes] of Object.entries(photos)) await writePhoto(name, bytes);
  };
  await replaceEverything(data, () => settings, { writePhotos });
}

async function restore({ data, photos, settings }) {
  await restoreBackup(await checkBackup(sourceOf(await backupOf(data, photos, settings))));
}

/** The records with each person's picture in place of its name, which a restore may change. */
async function withPictures(data, read = readPhoto) {
  const staff = data.staff.map(async ({ photoFile, ...person }) => ({
    ...person,
    picture: photoFile ? await read(photoFile) : undefined,
  }));
  return { ...data, staff: await Promise.all(staff) };
}

async function expectShown(side) {
  expect(await withPictures(toDataset(currentRecords()))).toEqual(
    await withPictures(side.data, name => side.photos[name])
  );
}

async function expectAfterRestart(side) {
  await start();
  await expectShown(side);
  expect(JSON.parse(storedPart("settings"))[0].theme).toBe(side.settings.theme);
  expect(disk.namesIn("documents/photos")).toHaveLength(Object.keys(side.photos).length);
  expect([...phoneStorage.disk.keys()].sort()).toEqual(
    ["manifest", ...Object.values(storedKeys()).flat()].sort()
  );
}

const storedKeys = () => JSON.parse(phoneStorage.disk.get("manifest")).parts;
const storedPart = name => phoneStorage.disk.get(storedKeys()[name][0]);

/** From the nth write on, to records or photos, the disk is full or the app is dead. */
function failFrom(nth, kind) {
  const run = { writes: 0 };
  const watch = (owner, method) => {
    const real = owner[method];
    jest.spyOn(owner, method).mockImplementation(function (...values) {
      if (run.writes++ === nth) {
        phoneStorage.failFrom(0, kind);
        disk.full = true;
      }
      const dead = kind === "kill" && run.writes > nth;
      // A write goes on, to leave its half file.
      if (dead && (method === "move" || method === "delete")) throw new Error("killed");
      return real.apply(this, values);
    });
  };
  for (const method of ["setItem", "removeItem"]) watch(phoneStorage, method);
  for (const method of ["write", "move", "delete"]) watch(File.prototype, method);
  return run;
}

function mend() {
  jest.restoreAllMocks();
  phoneStorage.fault = null;
  disk.full = false;
}

test.each(["kill", "full"])(
  "%s at any write of a restore leaves all the old or all the new, as reported",
  async kind => {
    const outcomes = [];
    for (let nth = 0, writes = 1; nth <= writes; nth += 1) {
      await install(OLD);
      const run = failFrom(nth, kind);
      const side = await restore(NEW).then(
        () => NEW,
        () => OLD
      );
      writes = run.writes;
      mend();
      await expectShown(side);
      await expectAfterRestart(side);
      outcomes.push(side === NEW ? "new" : "old");
    }
    expect(outcomes.join(" ")).toMatch(/^(old ){15,}(new ?)+$/);
  }
);

test("a restore that failed on a full disk works once there is room", async () => {
  await install(OLD);
  failFrom(14, "full");
  await expect(restore(NEW)).rejects.toThrow();
  mend();
  await restore(NEW);
  await expectAfterRestart(NEW);
});

test("names that differ only by case get files that do not", async () => {
  await install(OLD);
  const photos = { "OLD.jpg": jpeg(6), "x.jpg": jpeg(7), "X.jpg": jpeg(8) };
  const staff = Object.keys(photos).map(photoFile => aPerson("A", { photoFile }));
  const side = { ...NEW, data: aDataset({ staff }), photos };
  await restore(side);
  await expectAfterRestart(side);
  const names = ["old.jpg", ...disk.namesIn("documents/photos")];
  expect(new Set(names.map(name => name.toLowerCase())).size).toBe(4);
});

const DAMAGE = {
  "a part that does not parse": () => phoneStorage.disk.set("shifts", '[{"id":'),
  "a missing part": () => phoneStorage.disk.delete("assignments"),
  "a manifest that does not parse": () => phoneStorage.disk.set("manifest", "{"),
  "a missing manifest": () => phoneStorage.disk.delete("manifest"),
};

test.each(Object.keys(DAMAGE))("a restore mends %s, and a failed one harms nothing", async name => {
  await install(OLD);
  DAMAGE[name]();
  const before = Object.fromEntries(phoneStorage.disk);
  await start();
  expect(recordsStore.getState().status).toBe("damaged");

  failFrom(14, "full");
  await expect(restore(NEW)).rejects.toThrow();
  mend();
  expect(Object.fromEntries(phoneStorage.disk)).toEqual(before);
  expect(await readPhoto("mai.jpg")).toEqual(jpeg(1));

  await restore(NEW);
  await expectAfterRestart(NEW);
});

test("a full disk at any write of a backup leaves no file", async () => {
  await install(OLD);
  const counted = failFrom(Infinity);
  await makeBackup();
  const total = counted.writes;
  mend();
  let failures = 0;
  for (let nth = 0; nth < total; nth += 1) {
    await install(OLD);
    failFrom(nth, "full");
    const made = await makeBackup().catch(() => void (failures += 1));
    mend();
    expect(disk.namesIn("cache")).toEqual(made ? [`exports/${made.file.name}`] : []);
    if (made)
      expect((await checkBackup(sourceOf(disk.files.get(made.file.uri)))).photos.size).toBe(3);
  }
  expect(failures).toBeGreaterThan(10);
});
