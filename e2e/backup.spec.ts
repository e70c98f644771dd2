import { readFileSync } from "node:fs";
import { strToU8, zipSync } from "fflate";
import { backUp, deleteAll, pickBackup, stored, versionOne } from "./support/backup";
import { expect, test } from "./support/test";

const { photos } = versionOne;
const staff = versionOne.data.staff.slice(0, 2);

async function expectPortraits(app, page) {
  await app.tap("Staff");
  for (const { name } of staff) {
    const image = page.getByTestId("staff-row").filter({ hasText: name }).locator("img");
    await expect.poll(() => image.evaluate(one => one.naturalWidth)).toBeGreaterThan(0);
  }
}

test("acceptance 10: two staff come back with their photos displayed", async ({ app, page }) => {
  await app.launch({ data: { staff }, photos, url: "/staff" });
  await expectPortraits(app, page);
  const before = await stored(page, "photos");
  await app.tap("More");
  const download = await backUp(app, page);
  expect(download.suggestedFilename()).toBe("warehouse-backup-2027-03-01-0700.zip");
  await expect(app.control(/^Backup/)).toContainText("Last backup file made");

  await deleteAll(app);
  expect(await stored(page, "photos")).toEqual({});
  await pickBackup(app, page, readFileSync(await download.path()));
  await expect(app.dialog()).toContainText("Replace all current data?");
  await app.tap("Replace");
  await expect(app.toast()).toContainText("Backup restored");
  await expectPortraits(app, page);
  await page.reload();
  await expectPortraits(app, page);
  expect(await stored(page, "photos")).toEqual(before);
});

test("acceptance 11: a random ZIP is rejected and nothing changes", async ({ app, page }) => {
  await app.launch({ data: { staff }, photos, url: "/more" });
  const before = await stored(page, "records");
  await pickBackup(app, page, Buffer.from(zipSync({ "holiday.txt": strToU8("Sun") })));
  await expect(app.dialog()).toContainText("is not a backup from this app");
  await app.tap("Close");
  expect(await stored(page, "records")).toEqual(before);
  await expectPortraits(app, page);
});

test("a new phone restores from Home, and keeps its own analytics choice", async ({
  app,
  page,
}) => {
  await app.launch();
  await pickBackup(app, page, versionOne.zip);
  await app.tap("Replace");
  await expect(app.text("Fire drill")).toBeVisible();
  await app.tap("More");
  await expect(app.control("Dark")).toBeChecked();
  await expect(app.control(/^Usage analytics/)).not.toBeChecked();
  expect(JSON.stringify(await stored(page, "records"))).not.toContain("version-one-install");
});
