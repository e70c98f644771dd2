import { aPerson, aShift } from "../src/__tests__/support/builders";
import { expect, test } from "./support/test";

// React cannot draw an object as text.
const shift = aShift("2027-03-01", "08:00-16:00", { label: "Day", notes: { not: "text" } });
const data = { staff: [aPerson("Mai")], shifts: [shift] };

test("a screen that crashes has a way Home, from a link or a tap", async ({ app, page }) => {
  // React logs the crash that this test causes.
  await page.addInitScript(() => (console.error = () => {}));
  const crashed = app.text("This screen stopped working");
  await app.launch({ data, url: `/shift/${shift.id}` });
  await expect(crashed).toBeVisible();
  await app.tap("Go to Home");
  await expect(page).toHaveURL("/");
  await expect(crashed).toBeHidden();

  await app.tap("Schedule");
  await app.tap(/08:00–16:00/);
  await expect(crashed).toBeVisible();
  await app.tap("Go to Home");
  await expect(page).toHaveURL("/");
  await app.tap("Staff");
  await expect(app.text("Mai")).toBeVisible();
});
