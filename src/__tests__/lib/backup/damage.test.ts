import { deepEqual } from "node:assert";
import { BackupRefused } from "@/lib/backup/format";
import { backupOf, contentsOf, fixture, jpeg } from "../../support/backups";

const { data } = JSON.parse(fixture("version1/expected.json"));
const photos = { "mai.jpg": jpeg(1), "duc.jpg": jpeg(2) };

/** Fails unless the file is refused, or gives every record and names each photo that it lost. */
async function outcomeOf(bytes, original) {
  const found = await contentsOf(bytes).catch(error => error);
  if (found instanceof BackupRefused) return found.reason;
  const lost = data.staff.filter(({ photoFile }) => photoFile && !found.photos?.[photoFile]);
  const kept = Object.entries(original.photos).filter(([name]) => found.photos?.[name]);
  // Many times faster than toEqual on bytes, and this runs for every bit.
  deepEqual(found, {
    ...original,
    photos: Object.fromEntries(kept),
    withoutPhoto: lost.map(person => person.name),
  });
  return lost.length > 0 ? "photoReported" : "unharmed";
}

async function outcomesOf(zip, count, spoil) {
  const original = await contentsOf(zip);
  const outcomes = new Set();
  for (let nth = 0; nth < count; nth += 1) outcomes.add(await outcomeOf(spoil(nth), original));
  return [...outcomes].sort();
}

function flipped(zip, bit) {
  const copy = Buffer.from(zip);
  copy[bit >> 3] ^= 1 << (bit & 7);
  return copy;
}

test("no flipped bit changes a record or loses a photo unreported", async () => {
  const zip = await backupOf(data, photos);
  expect(await outcomesOf(zip, zip.length * 8, bit => flipped(zip, bit))).toEqual(
    expect.arrayContaining(["damaged", "photoReported", "unharmed"])
  );
});

test("nor does one in the directory of a ZIP64 file", async () => {
  const zip = fixture("rezipped/zip64.zip");
  // A step of five reaches every byte, and each place in a byte in turn.
  const spoil = nth => flipped(zip, zip.length * 8 - 1 - nth * 5);
  expect(await outcomesOf(zip, 700, spoil)).toContain("damaged");
});

test("a file cut at any length is refused as cut short", async () => {
  const zip = await backupOf(data, photos);
  expect(await outcomesOf(zip, zip.length - 4, nth => zip.subarray(0, nth + 4))).toEqual([
    "cutShort",
  ]);
});

test("a stretch cut from anywhere changes no record", async () => {
  const zip = await backupOf(data, photos);
  const spoil = at => Buffer.concat([zip.subarray(0, at), zip.subarray(at + 1 + (at % 50))]);
  expect(await outcomesOf(zip, zip.length, spoil)).toContain("damaged");
});
