import { readFileSync } from "node:fs";
import { aPerson } from "../src/__tests__/support/builders";
import { expect, test } from "./support/test";

const SHIFTS = [
  ["Early", "6", "14", "Receiving"],
  ["Late", "14", "22", "Packing"],
  ["Night", "22", "6", "Inventory"],
];
const staff = SHIFTS.flatMap(([, , , role]) =>
  Array.from({ length: 15 }, (_, number) => aPerson(`${role} ${number + 1}`, { role }))
);
const person = name => staff.find(one => one.name === name);

test("a month for 45 people on three shifts: plan, holiday, sick call, leaver, payroll", async ({
  app,
  page,
}) => {
  test.slow();
  const goOn = async (at, url) => {
    await app.launch({ at: `2027-${at}:00Z`, url });
  };
  await app.launch({
    at: "2027-02-26T09:00:00Z",
    url: "/schedule?date=2027-03-01",
    data: { staff },
  });

  for (const [label, start, end, role] of SHIFTS) {
    await app.tap("New shift");
    await app.type("Start", start);
    await app.type("End", end);
    await app.type("Label", label);
    for (const name of [
      /^Crew/,
      role,
      "Select all shown",
      "Done (15)",
      "Tuesday",
      "Wednesday",
      "Thursday",
      "Friday",
      "Save",
    ])
      await app.tap(name);
  }
  for (const name of ["Week actions", "Copy to next week", "3", "Copy"]) await app.tap(name);
  for (const name of [/^Friday,? 12 March, 3 shifts/, /^Actions for Friday/, "Clear this day"])
    await app.tap(name);
  await expect(app.control(/^Friday,? 12 March, No shifts/)).toBeVisible();

  await goOn("03-02T05:40", "/");
  await app.tap(/Up next.*Early/);
  await app.tap("Absent", page.getByRole("radiogroup", { name: "Receiving 1", exact: true }));
  await app.tap("Find cover for Receiving 1");
  await app.tap(/Packing 1 /);
  await app.tap("Confirm the rest");
  await expect(app.toast()).toContainText("15 people confirmed");

  await goOn("03-19T15:00", `/staff/${person("Packing 2").id}/edit`);
  for (const name of [/^Active/, "Save", "Take them off"]) await app.tap(name);
  await expect(app.toast()).toContainText("Packing 2 is now inactive");

  await goOn("04-01T09:00", "/");
  for (const name of ["Attendance report", "Previous month", "Export CSV"]) await app.tap(name);
  const download = page.waitForEvent("download");
  await app.tap("Export anyway");
  const rows = readFileSync(await (await download).path(), "utf8")
    .trim()
    .split("\r\n");
  expect(rows).toHaveLength(46);
  for (const start of [
    "Receiving 1,Receiving,19,0,1,18,0,0,",
    "Receiving 2,Receiving,19,1,0,18,1,8,",
    "Packing 1,Packing,20,1,0,19,1,8,",
    "Packing 2,Packing,14,0,0,14,0,0,",
  ]) {
    expect(rows).toContainEqual(expect.stringContaining(start));
  }
});
