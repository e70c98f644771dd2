import { readdirSync } from "node:fs";
import { join } from "node:path";
import { readBackup } from "@/lib/backup";
import { BACKUP_LIMITS, MEGABYTE } from "@/lib/backup/format";
import {
  backupOf,
  contentsOf,
  fixture,
  jpeg,
  jsonOf,
  sourceOf,
  zipOf,
} from "../../support/backups";
import { aPerson } from "../../support/builders";

const { data } = JSON.parse(fixture("version1/expected.json"));
const withData = (fields, more) => zipOf({ "data.json": jsonOf(fields), ...more });
const DIRECTORY_MARK = "PK\x01\x02";

/** Makes the directory claim another unpacked size for the first entry. */
function claiming(size, zip) {
  zip.writeUInt32LE(size, zip.indexOf(DIRECTORY_MARK) + 24);
  return zip;
}

test.each(readdirSync(join(__dirname, "../../fixtures/rezipped")))(
  "%s restores like the original",
  async name => {
    expect(await contentsOf(fixture(`rezipped/${name}`))).toEqual(
      await contentsOf(fixture("version1/backup.zip"))
    );
  }
);

test.each([
  ["assignments", "shiftId"],
  ["assignments", "staffId"],
  ["assignments", "coversAssignmentId"],
  ["receiptLines", "receiptId"],
  ["checks", "counterStaffId"],
  ["checkItems", "checkId"],
  ["packingOrders", "assigneeStaffId"],
  ["packingItems", "orderId"],
])("%s.%s must name a record", async (name, field) => {
  const [first, ...rest] = data[name];
  const faulty = { ...data, [name]: [{ ...first, [field]: "x".repeat(21) }, ...rest] };
  const refusal = { reason: "brokenLink", place: `${name}[0].${field}` };
  await expect(contentsOf(withData(faulty))).rejects.toMatchObject(refusal);
  await expect(backupOf(faulty)).rejects.toMatchObject(refusal);
});

test("a missing collection is not taken for an empty one", async () => {
  await expect(contentsOf(withData({ shifts: undefined }))).rejects.toMatchObject({
    reason: "invalid",
    place: "shifts",
  });
});

test.each(["latin1", "utf16le"])("JSON saved as %s is refused, not misread", async encoding => {
  const json = Buffer.from(jsonOf({ staff: [aPerson("Zoé")] }), encoding);
  await expect(contentsOf(zipOf({ "data.json": json }))).rejects.toMatchObject({
    reason: "notJson",
  });
});

describe("limits", () => {
  test("a file over 200 MB is refused unread", async () => {
    const file = { size: 200 * MEGABYTE + 1, read: jest.fn() };
    await expect(readBackup(file)).rejects.toMatchObject({ reason: "tooBig" });
    expect(file.read).not.toHaveBeenCalled();
  });

  test("a data.json over 200 MB is refused from the directory alone", async () => {
    const zip = claiming(200 * MEGABYTE + 1, withData({}));
    // With its content gone, any attempt to unpack it would end in "damaged".
    zip.fill(0, 0, zip.indexOf(DIRECTORY_MARK));
    await expect(contentsOf(zip)).rejects.toMatchObject({ reason: "tooBig" });
  });

  test("10,000 entries are read, and one more is refused", async () => {
    const extras = length => Object.fromEntries(Array.from({ length }, (_, at) => [`x${at}`, ""]));
    expect((await contentsOf(withData(data, extras(9999)))).data).toEqual(data);
    await expect(contentsOf(withData(data, extras(10_000)))).rejects.toMatchObject({
      reason: "tooManyEntries",
    });
  });

  test("an entry that understates its size is dropped at the first slice", async () => {
    const text = Array.from({ length: 200_000 }, (_, at) => at * 7919).join();
    const file = sourceOf(claiming(100, zipOf({ "data.json": text })));
    const read = jest.spyOn(file, "read");
    await expect(readBackup(file)).rejects.toMatchObject({ reason: "damaged" });
    expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(
      file.size / 3
    );
  });

  test("Backup refuses what Restore would", async () => {
    const staff = Array.from({ length: 10_000 }, (_, at) =>
      aPerson("A", { photoFile: `${at}.jpg` })
    );
    await expect(backupOf({ staff })).rejects.toMatchObject({ reason: "tooManyEntries" });

    const limit = jest.replaceProperty(BACKUP_LIMITS, "bytes", 10_000);
    const large = { "0.jpg": Buffer.concat([jpeg(1), Buffer.alloc(10_000)]) };
    const tooBig = { reason: "tooBig" };
    await expect(backupOf({ staff: staff.slice(0, 100) })).rejects.toMatchObject(tooBig);
    await expect(backupOf({ staff: staff.slice(0, 1) }, large)).rejects.toMatchObject(tooBig);
    limit.restore();
  });
});

describe("photos", () => {
  test.each([
    ["missing", {}],
    ["empty", { "photos/mai.jpg": "" }],
    ["cut short", { "photos/mai.jpg": jpeg(1).subarray(0, 5) }],
    ["not a picture", { "photos/mai.jpg": "<html>" }],
  ])("one that is %s costs only itself", async (_, files) => {
    const found = await contentsOf(withData(data, { "photos/duc.jpg": jpeg(2), ...files }));
    expect(found.data).toEqual(data);
    expect(found.photos).toEqual({ "duc.jpg": jpeg(2) });
    expect(found.withoutPhoto).toEqual(["Mai Trần"]);
  });

  const PATHS = ["../a.jpg", "..\\a.jpg", "/a.jpg", "b/../../a.jpg", "..", "%2e%2e%2fa", "a.jpg\n"];

  test.each(PATHS)("a record cannot name %j", async photoFile => {
    const zip = withData(
      { staff: [aPerson("Mai", { photoFile })] },
      { [`photos/${photoFile}`]: jpeg(1) }
    );
    await expect(contentsOf(zip)).rejects.toMatchObject({ place: "staff[0].photoFile" });
  });

  test("an entry that no record names is never unpacked", async () => {
    const strays = Object.fromEntries(PATHS.map(path => [`photos/${path}`, jpeg(9)]));
    const staff = [aPerson("Mai", { photoFile: "a.jpg" })];
    const found = await contentsOf(withData({ staff }, { "photos/a.jpg": jpeg(1), ...strays }));
    expect(found.photos).toEqual({ "a.jpg": jpeg(1) });
  });
});
