import { testId } from "../src/__tests__/support/builders";
import { expect, test } from "./support/test";

async function addItems(app, label, quantities) {
  for (const [index, quantity] of quantities.entries()) {
    if (index > 0) await app.tap("Add item");
    await app.type(`SKU, item ${index + 1}`, "ABC"[index]);
    await app.type(`${label}, item ${index + 1}`, quantity);
  }
  await app.tap("Save");
}

test("acceptance 7: receipt completion", async ({ app, page }) => {
  await app.launch({ url: "/receipt/new" });
  await app.type("Supplier name", "Acme");
  await app.type("Reference number", "R-1");
  await app.tap("Save");
  await app.tap("Mark completed");
  await expect(page.getByRole("alert")).toContainText("Add at least one item");
  await app.tap("Edit");
  await addItems(app, "Quantity", ["5"]);
  await app.tap("Mark completed");
  await expect(app.text("Completed")).toBeVisible();
  await expect(app.control("Edit")).toHaveCount(0);
});

test("acceptance 8: discrepancy", async ({ app, page }) => {
  await app.launch({ url: "/check/new" });
  await app.type("Zone", "Aisle 1");
  await addItems(app, "Expected", ["10", "10", "10"]);
  await app.type("Actual quantity of A", "12");
  await app.type("Actual quantity of B", "7");
  await app.type("Actual quantity of C", "10");
  await expect(app.text("Short (−3)")).toBeVisible();
  for (const total of ["Over: 1", "Short: 1", "Matched: 1", "Uncounted: 0"])
    await expect(page.getByLabel(total)).toBeVisible();
  await page.getByLabel("Actual quantity of A").selectText();
  await page.keyboard.type("1.5");
  await app.tap("Close check");
  await expect(app.toast()).toContainText("Correct or clear the count of A");
  await expect(app.text("Over (+2)")).toBeVisible();
});

test("acceptance 9: packing progress", async ({ app, page }) => {
  await app.launch({ url: "/packing/new" });
  await app.type("Order number", "P-1");
  await app.tap("Urgent");
  await addItems(app, "Required", ["4", "6"]);
  await app.type("Packed quantity of A", "4");
  await app.control("One more B").click({ clickCount: 3 });
  for (const text of ["100%", "50%", "70%", "In progress"])
    await expect(app.text(text)).toBeVisible();
  await app.type("Packed quantity of B", "9");
  await expect(app.text("Done")).toBeVisible();
  await page.reload();
  await expect(page.getByLabel("Packed quantity of B")).toHaveValue("6");
});

test("a 500-line form brings a wrong line back into view", async ({ app, page }) => {
  const check = { id: testId(), zone: "A", date: "2027-03-01", status: "Open", isSample: false };
  const checkItems = Array.from({ length: 500 }, (_, n) => ({
    id: testId(),
    checkId: check.id,
    sku: `S${n}`,
    expectedQty: 1,
  }));
  await app.launch({ data: { checks: [check], checkItems }, url: `/check/${check.id}/edit` });
  await app.type("Expected, item 1", "1.5");
  await app.control("Add item").first().click();
  await expect(page.getByLabel("SKU, item 501")).toBeFocused({ timeout: 8000 });
  await app.tap("Save");
  await expect(app.text("Enter a whole number, such as 12.")).toBeInViewport({ timeout: 8000 });
});
