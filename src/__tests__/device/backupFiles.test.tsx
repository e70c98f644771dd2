import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { writePhoto } from "@/device/photoStore";
import { launch, screen, storedData, tap } from "../support/app";
import { aPerson } from "../support/builders";
import { disk } from "../support/phoneFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const staff = [aPerson("Mai", { photoFile: "a.jpg" })];

beforeEach(async () => {
  jest.clearAllMocks();
  await writePhoto("a.jpg", Uint8Array.of(0xff, 0xd8, 1, 1, 0xff, 0xd9));
  await launch({ data: { staff }, url: "/more" });
});

test("a backup on a full disk says so, shares nothing and leaves no file", async () => {
  disk.full = true;
  await tap(/^Backup/);
  expect(screen.getByText(/storage|space/i)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
  expect(disk.namesIn("cache")).toEqual([]);
});

test("cancelling the file picker changes nothing and says nothing", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await tap(/^Restore/);
  expect(getDocumentAsync).toHaveBeenCalled();
  expect(screen.queryByTestId("toast")).toBeNull();
  expect((await storedData()).staff).toEqual(staff);
});

test("a restore whose photos do not fit says so, and changes nothing", async () => {
  await tap(/^Backup/);
  const uri = "file:///cache/DocumentPicker/picked.zip";
  disk.folders.add("file:///cache/DocumentPicker");
  disk.files.set(uri, disk.files.get(shareAsync.mock.lastCall[0]));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });
  const others = [aPerson("Ravi")];
  screen.unmount();
  await launch({ data: { staff: others }, url: "/more" });

  disk.full = true;
  await tap(/^Restore/);
  await tap("Replace");
  expect(screen.getByText(/storage|space/i)).toBeOnTheScreen();
  expect((await storedData()).staff).toEqual(others);
  expect([...disk.files.keys()]).toEqual([]);
});
