import { act, fireEvent } from "expo-router/testing-library";
import { writePhoto } from "@/device/photoStore";
import {
  launch,
  relaunch,
  screen,
  settle,
  shownData,
  storedData,
  tap,
  within,
} from "../support/app";
import { aPerson, aPlan } from "../support/builders";
import { disk } from "../support/phoneFiles";
import { phoneStorage } from "../support/phoneStorage";

const mai = aPerson("Mai", { photoFile: "mai.jpg" });
const real = aPlan([["2027-03-01", "08:00-16:00", [mai]]]);

const everything = async () => ({
  shown: shownData(),
  stored: await storedData(),
  keys: [...phoneStorage.disk.keys()].sort(),
  files: Object.fromEntries([...disk.files].map(([uri, bytes]) => [uri, bytes.toString("base64")])),
});

const countOf = name => screen.getByRole("listitem", { name });

async function openSettings() {
  await writePhoto("mai.jpg", Uint8Array.of(0xff, 0xd8, 1, 0xff, 0xd9));
  await launch({ data: real, url: "/more" });
}

async function choose(...choices) {
  await tap(/^Generate sample data/);
  for (const choice of choices) await tap(choice);
}

async function openSettingsWithSamples() {
  await openSettings();
  await choose("Generate");
  await relaunch({ url: "/more" });
}

test("the sheet shows the counts of the chosen size, and makes exactly those", async () => {
  await openSettings();
  expect(screen.queryByRole("button", { name: /^Remove sample data/ })).toBeNull();
  await choose();
  expect(countOf("Shifts")).toHaveTextContent("42Shifts");
  for (const choice of ["45", "3 months", "Weekdays, two shifts"]) await tap(choice);
  expect(countOf("Shifts")).toHaveTextContent("260Shifts");
  await tap("Generate");

  const { staff, shifts } = await storedData();
  expect([staff.length, shifts.length]).toEqual([1 + 45, 1 + 260]);
  expect(screen).toHavePathname("/");
  expect(screen.getByText("Showing sample data")).toBeOnTheScreen();
});

test("Remove takes the samples and their photos, and keeps the real ones", async () => {
  await openSettings();
  const before = await everything();
  await choose("Generate");
  const portraits = shownData().staff.flatMap(person => person.photoFile ?? []);
  expect(portraits).toHaveLength(1 + 8);
  expect(disk.namesIn("documents/photos").sort()).toEqual(portraits.sort());

  await tap("Remove sample data");
  await tap("Cancel");
  expect(shownData().staff).toHaveLength(1 + 12);
  await tap("Remove sample data");
  expect(countOf("Staff")).toHaveTextContent("12Staff");
  await tap("Remove");
  expect(await everything()).toEqual({
    ...before,
    keys: expect.objectContaining({ length: before.keys.length }),
  });
  expect(screen.queryByText("Showing sample data")).toBeNull();
});

test("generating again asks, then replaces the samples and brings them up to today", async () => {
  await openSettings();
  await choose("45", "Generate");
  await relaunch({ url: "/more", at: "2027-04-14T09:00" });
  await choose("Generate", "Cancel");
  expect(shownData().staff).toHaveLength(1 + 45);
  await tap("Generate");
  await tap("Replace");

  const { staff, shifts } = await storedData();
  const days = shifts.flatMap(shift => (shift.isSample ? shift.date : [])).sort();
  expect([staff.length, days[0], days.at(-1)]).toEqual([1 + 12, "2027-04-05", "2027-04-18"]);
  expect(disk.namesIn("documents/photos").sort()).toEqual(
    staff.flatMap(person => person.photoFile ?? []).sort()
  );
});

describe("a run that does not finish changes nothing", () => {
  let before;
  beforeEach(async () => {
    await openSettingsWithSamples();
    before = await everything();
  });
  afterEach(() => jest.restoreAllMocks());

  async function expectUnchanged(message) {
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole("progressbar")).toBeNull();
    expect(await everything()).toEqual(before);
  }

  test("Cancel while the records are made", async () => {
    await choose("150", "1 year", "Generate");
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Replace" })));
    expect(screen.getByRole("progressbar", { name: "Generating sample data" })).toBeOnTheScreen();
    await tap("Cancel");
    await expectUnchanged("Cancelled. Nothing was changed.");
  });

  test("Cancel while they are stored, after the photos are written", async () => {
    await choose("45", "3 months", "Generate");
    let resume;
    jest
      .spyOn(phoneStorage, "setItem")
      .mockImplementationOnce(() => new Promise(go => (resume = go)));
    await tap("Replace");
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ min: 0, max: 100 });
    expect(disk.files.size).toBeGreaterThan(Object.keys(before.files).length);
    await tap("Cancel");
    resume();
    await settle();
    await expectUnchanged("Cancelled. Nothing was changed.");
  });

  test("no room for the photos", async () => {
    disk.full = true;
    await choose("Generate", "Replace");
    await expectUnchanged(/^Not saved/);
  });

  test.each([0, 4])("no room for the records, from write %i", async nth => {
    phoneStorage.failFrom(nth);
    await choose("45", "3 months", "Generate", "Replace");
    await expectUnchanged(/^Not saved/);
  });

  test("a removal that cannot be stored", async () => {
    phoneStorage.failFrom(1);
    await tap(/^Remove sample data/);
    await tap("Remove");
    await expectUnchanged(/^Not saved/);
  });
});

test("the things to try stay hidden after a restart", async () => {
  await launch();
  await tap("Generate sample data");
  await tap("Hide things to try");
  await relaunch();
  const banner = within(screen.getByTestId("sample-banner"));
  expect(banner.getAllByRole("button")).toEqual([
    banner.getByRole("button", { name: "Remove sample data" }),
  ]);
});
