import { backUp, deleteAll, stored, versionOne } from "./support/backup";
import { expect, test } from "./support/test";

const { data, photos } = versionOne;
const queue = async page => (await stored(page, "records")).analyticsQueue;

test("the theme changes at once and is there after a restart", async ({ app, page }) => {
  await app.launch({ url: "/more" });
  const ink = () =>
    page.getByRole("heading", { level: 1 }).evaluate(title => getComputedStyle(title).color);
  const light = await ink();
  await app.tap("Dark");
  await expect.poll(ink).not.toBe(light);
  const dark = await ink();
  await page.reload();
  await expect(app.control("Dark")).toBeChecked();
  expect(await ink()).toBe(dark);
});

test("Delete all data needs the word, and clears photos, exports and analytics", async ({
  app,
  page,
}) => {
  await app.launch({ data, photos, settings: { analyticsOptIn: true }, url: "/more" });
  await page.evaluate(() => {
    const revoke = URL.revokeObjectURL;
    globalThis.revoked = [];
    URL.revokeObjectURL = address => (globalThis.revoked.push(address), revoke(address));
  });
  const download = await backUp(app, page);
  await expect.poll(() => queue(page)).toContain("backupMade");

  await app.tap(/^Delete all data/);
  await expect(app.dialog()).toContainText("Last backup file made");
  await app.type("Type DELETE to confirm", "DELET");
  await expect(app.control("Delete", app.dialog())).toBeDisabled();
  await app.tap("Cancel");

  await deleteAll(app);
  expect(await stored(page, "photos")).toEqual({});
  expect(Object.keys(await stored(page, "records")).map(key => key.split(".")[0])).toEqual([
    "manifest",
    "settings",
  ]);
  expect(await page.evaluate("revoked")).toContain(download.url());
  await app.tap("Home");
  await expect(app.control("Restore a backup")).toBeVisible();
});

test("opting in to analytics makes no request, even when the network returns", async ({
  app,
  page,
  context,
}) => {
  await app.launch({ data, photos, url: "/more" });
  const requests = [];
  // The browser build loads its own scripts, fonts and pictures.
  const ownFiles = ["script", "font", "image"];
  page.on("request", one => ownFiles.includes(one.resourceType()) || requests.push(one.url()));
  await expect(app.control(/^Usage analytics/)).not.toBeChecked();
  await app.tap(/^Usage analytics/);
  await backUp(app, page);
  await expect.poll(() => queue(page)).toContain("backupMade");
  await context.setOffline(true);
  await page.waitForFunction("!navigator.onLine");
  await context.setOffline(false);
  await expect.poll(() => queue(page)).toBeUndefined();
  expect(requests).toEqual([]);
});
