import { readFile } from "node:fs/promises";
import { anAssignment, aPerson, aShift } from "../src/__tests__/support/builders";
import { expect, test } from "./support/test";

const staff = [aPerson("Nguyễn Thị Mai", { role: "Packing" }), aPerson("=1+1")];
const night = aShift("2027-03-27", "22:00-05:30", { label: "Night" });
const at = "2027-04-02T09:00:00Z";

const monthWith = (...statuses) => ({
  staff,
  shifts: [night],
  assignments: staff.map((person, place) => anAssignment(night, person, statuses[place])),
});

async function downloadOf(page, act) {
  const [download] = await Promise.all([page.waitForEvent("download"), act()]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

for (const [status, lastTaps, taps, line] of [
  ["Absent", ["Export CSV"], 3, `"'=1+1",General,1,0,1,0,0,0,0%`],
  ["Scheduled", ["Export CSV", "Export anyway"], 4, `"'=1+1",General,1,0,0,1,0,0,`],
]) {
  test(`last month's CSV is ${taps} taps from Home with someone ${status}`, async ({
    app,
    page,
  }) => {
    await app.launch({ data: monthWith("Confirmed", status), at });
    const file = await downloadOf(page, async () => {
      for (const name of ["Attendance report", "Previous month", ...lastTaps]) await app.tap(name);
    });
    expect(app.taps).toBe(taps);
    expect(file.name).toBe("Attendance-2027-03-01-to-2027-03-31.csv");
    expect(file.text.split("\r\n")).toEqual([
      "\ufeffName,Role,Shifts,Confirmed,Absent,Unmarked,Days,Hours,Rate",
      line,
      "Nguyễn Thị Mai,Packing,1,1,0,0,1,7.5,100%",
      "",
    ]);
  });
}

test.describe("in Paris", () => {
  test.use({ locale: "fr-FR", timezoneId: "Europe/Paris" });

  test("the details have decimal commas, and lose the hour that the clocks skip", async ({
    app,
    page,
  }) => {
    const url = "/attendance?from=2027-03-22&to=2027-03-28";
    await app.launch({ data: monthWith("Confirmed", "Absent"), at, url });
    const file = await downloadOf(page, () => app.tap("Export details"));
    expect(file.text).toContain(
      "2027-03-27;22:00;05:30;Night;Nguyễn Thị Mai;Packing;Confirmed;6,5;"
    );
  });
});
