import { expect, test } from "./support/test";

test("a second tab waits until the first is closed", async ({ app, page, context }) => {
  await app.launch();
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Open in another tab")).toBeVisible();
  await page.close();
  await expect(second.getByRole("tab", { name: "Staff" })).toBeVisible();
});

test("a wrong link gets a way home", async ({ app, page }) => {
  await app.launch({ url: "/no/such/page" });
  await app.tap("Go to Home");
  await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");
});
