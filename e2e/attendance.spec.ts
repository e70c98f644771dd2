import { aPerson, aPlan } from "../src/__tests__/support/builders";
import { expect, test } from "./support/test";

const crewOf = size => Array.from({ length: size }, (_, number) => aPerson(`Packer ${number + 1}`));
const counts = page => page.getByRole("group").and(page.getByTestId("counts").getByRole("group"));

test("a full house is two taps from Home", async ({ app, page }) => {
  await app.launch({ data: aPlan([["2027-03-01", "06:00-14:00", crewOf(15)]]) });
  await app.tap(/Take roll call/);
  await app.tap("Confirm the rest");
  await expect(counts(page)).toHaveText(["15Confirmed", "0Scheduled", "0Absent"]);
  expect(app.taps).toBe(2);
});

test("cover is four taps from Home, and marking moves no row", async ({ app, page }) => {
  const data = aPlan([["2027-03-01", "06:00-14:00", crewOf(3)]]);
  await app.launch({
    at: "2027-03-01T05:40:00Z",
    data: { ...data, staff: [...data.staff, aPerson("Ravi")] },
  });
  await app.tap(/Take roll call/);
  const last = page.getByRole("radiogroup", { name: "Packer 3" });
  await last.hover();
  const before = await last.boundingBox();
  await app.tap("Absent", page.getByRole("radiogroup", { name: "Packer 1" }));
  await app.control("Find cover for Packer 1").waitFor();
  expect(await last.boundingBox()).toEqual(before);
  await app.tap("Find cover for Packer 1");
  await app.tap(/Ravi.*Rested.*Same role/);
  await expect(app.text("Covering for Packer 1")).toBeVisible();
  await expect(app.text("Covered by Ravi")).toBeVisible();
  expect(app.taps).toBe(4);
});

test.describe("on a screen tall enough for forty rows", () => {
  test.use({ viewport: { width: 390, height: 7000 } });

  test("forty marks tapped at once are all there after a restart", async ({ app, page }) => {
    const data = aPlan([["2027-03-01", "06:00-14:00", crewOf(40)]]);
    await app.launch({ url: `/shift/${data.shifts[0].id}`, data });
    await expect(app.control("Confirmed")).toHaveCount(40);
    await app
      .control("Confirmed")
      .evaluateAll(controls => controls.forEach(control => control.click()));
    await expect(counts(page).first()).toHaveText("40Confirmed");
    await page.reload();
    await expect(counts(page)).toHaveText(["40Confirmed", "0Scheduled", "0Absent"]);
  });
});
