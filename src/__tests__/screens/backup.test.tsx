import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { strToU8, zipSync } from "fflate";
import { readPhoto, writePhoto } from "@/device/photoStore";
import { launch, screen, storedData, tap, type } from "../support/app";
import { aPerson } from "../support/builders";
import { disk } from "../support/phoneFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const jpeg = shade => Uint8Array.of(0xff, 0xd8, shade, shade, 0xff, 0xd9);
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

test("a ZIP that is no backup is refused and changes nothing", async () => {
  await launch({ data: { staff }, url: "/more" });
  await restoreFrom(zipSync({ "notes.txt": strToU8("hello") }));
  expect(screen.getByText(/is not a backup from this app/)).toBeOnTheScreen();
  expect((await storedData()).staff).toEqual(staff);
});
