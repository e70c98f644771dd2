import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { readPhoto, writePhoto } from "@/device/photoStore";
import { settingsStore } from "@/store/settings";
import { launch, screen, storedData, tap, type } from "../support/app";
import { backupOf, fixture, jpeg, jsonOf, zipOf } from "../support/backups";
import { aPerson, aShift, anAssignment } from "../support/builders";
import { disk } from "../support/phoneFiles";
import { phoneStorage } from "../support/phoneStorage";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);

const staff = [aPerson("Mai", { photoFile: "a.jpg" }), aPerson("Đức", { photoFile: "b.jpg" })];

async function restoreFrom(bytes) {
  const uri = "file:///cache/DocumentPicker/picked.zip";
  disk.folders.add("file:///cache/DocumentPicker");
  disk.files.set(uri, Buffer.from(bytes));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });
  await tap(/^Restore/);
}

test("staff and photos come back after Backup, Delete all data and Restore", async () => {
  await writePhoto("a.jpg", jpeg(1));
  await writePhoto("b.jpg", jpeg(2));
  await launch({ data: { staff }, url: "/more" });
  await tap(/^Backup/);
  const zip = disk.files.get(shareAsync.mock.lastCall[0]);

  await tap(/^Delete all data/);
  await type("Type DELETE to confirm", "DELETE");
  await tap("Delete");
  expect((await storedData()).staff).toEqual([]);
  expect(disk.files.size).toBe(0);

  await restoreFrom(zip);
  await tap("Replace");
  expect((await storedData()).staff).toEqual(staff);
  expect([await readPhoto("a.jpg"), await readPhoto("b.jpg")]).toEqual([jpeg(1), jpeg(2)]);
});

const withData = fields => zipOf({ "data.json": jsonOf(fields) });
const good = fixture("version1/backup.zip");

function claiming(value, at, length) {
  const zip = Buffer.from(good);
  zip.writeUIntLE(value, at, length);
  return zip;
}

test("each unfit file is refused with its own message, and nothing changes", async () => {
  const refusals = [
    [Buffer.from("name,phone"), /is not a ZIP file/],
    [Buffer.alloc(0), /is not a ZIP file/],
    [zipOf({ "notes.txt": "hello" }), /is not a backup from this app/],
    [zipOf({ "data.json": "[1]" }), /is not a backup from this app/],
    [zipOf({ "data.json": '{"schemaVersion":7,"cards":[]}' }), /is not a backup from this app/],
    [zipOf({ "a/data.json": jsonOf(), "b/data.json": jsonOf() }), /more than one backup/],
    [good.subarray(0, 900), /is cut short/],
    [claiming(0, 200, 4), /is damaged/],
    [fixture("password.zip"), /has a password/],
    [zipOf({ "data.json": jsonOf().slice(0, -1) }), /must be valid JSON/],
    [withData({ schemaVersion: "1" }), /invalid value: schemaVersion/],
    [withData({ schemaVersion: 2 }), /from a newer version/],
    [claiming(2 ** 30, good.indexOf("PK\x01\x02") + 24, 4), /The limit is 200 MB/],
    [claiming(10_001, good.length - 12, 2), /too many files. The limit is 10,000/],
    [withData({ staff: [aPerson("Bo", { role: "Boss" })] }), /invalid value: staff\[0].role/],
    [withData({ staff: [staff[0], staff[0]] }), /same id twice: staff\[1].id/],
    [
      withData({
        staff,
        assignments: [anAssignment(aShift("2027-03-01", "08:00-16:00"), staff[0])],
      }),
      /does not hold: assignments\[0].shiftId/,
    ],
  ];
  await launch({ data: { staff }, url: "/more" });
  phoneStorage.writes = [];
  for (const [bytes, message] of refusals) {
    await restoreFrom(bytes);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await tap("Close");
  }
  expect(phoneStorage.writes).toEqual([]);
  expect(disk.files.size).toBe(0);
});

test("a lost photo is named before Replace, and Cancel changes nothing", async () => {
  jest.useRealTimers();
  const zip = await backupOf({ staff }, { "a.jpg": jpeg(1) });
  await launch();
  await restoreFrom(zip);
  expect(screen.getByText(/1 photo is missing or damaged.*Đức/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Staff: 0 now, 2 in the backup")).toBeOnTheScreen();
  await tap("Cancel");
  expect((await storedData()).staff).toEqual([]);

  await restoreFrom(zip);
  await tap("Replace");
  expect((await storedData()).staff).toEqual([staff[0], { ...staff[1], photoFile: null }]);
});

test("Backup on a full disk says so, and claims no backup", async () => {
  await launch({ data: { staff }, url: "/more" });
  disk.full = true;
  await tap(/^Backup/);
  expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
  await tap("Close");
  expect(screen.getByText("No backup file made yet")).toBeOnTheScreen();
  expect(disk.files.size).toBe(0);
});

test("Backup names the people whose photo it could not read", async () => {
  await writePhoto("a.jpg", jpeg(1));
  await launch({ data: { staff }, url: "/more" });
  await tap(/^Backup/);
  expect(screen.getByText(/1 photo could not be read.*Đức/)).toBeOnTheScreen();
});

test("damaged storage offers Restore, which brings the app back", async () => {
  phoneStorage.disk.set("manifest", "{");
  await launch();
  await restoreFrom(good);
  await tap("Replace");
  expect((await storedData()).staff).toHaveLength(4);
  expect(screen.getByText("Fire drill")).toBeOnTheScreen();
});

test("a restore over damaged records keeps the phone's install id and analytics choice", async () => {
  const own = { installId: "this-phone", analyticsOptIn: true };
  await launch({ data: { staff }, settings: own });
  phoneStorage.disk.set("staff", "[{");
  screen.unmount();
  settingsStore.setState(settingsStore.getInitialState());
  await launch();
  await restoreFrom(good);
  await tap("Replace");
  expect(
    JSON.parse(
      phoneStorage.disk.get(JSON.parse(phoneStorage.disk.get("manifest")).parts.settings[0])
    )
  ).toMatchObject([own]);
});
