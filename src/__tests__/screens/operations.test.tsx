import { Share } from "react-native";
import { launch, relaunch, screen, storedData, tap, type } from "../support/app";
import { aPerson } from "../support/builders";
import { phoneStorage } from "../support/phoneStorage";

const shows = text => expect(screen.getByText(text)).toBeOnTheScreen();

async function addItems(label, quantities) {
  for (const [index, quantity] of quantities.entries()) {
    if (index > 0) await tap("Add item");
    await type(`SKU, item ${index + 1}`, "ABC"[index]);
    await type(`${label}, item ${index + 1}`, quantity);
  }
  await tap("Save");
}

test("acceptance 7: a receipt needs a line to be completed, and then locks", async () => {
  await launch({ url: "/receipt/new" });
  await type("Supplier name", "Acme");
  await type("Reference number", "R-1");
  await tap("Save");
  await tap("Mark completed");
  shows(/Add at least one item/);
  await tap("Edit");
  await addItems("Quantity", ["5"]);
  await tap("Mark completed");
  shows("Completed");
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  await tap("Reopen");
  shows("Pending");
});

test("acceptance 8: counts are classed, and a refused one blocks closing", async () => {
  await launch({ url: "/check/new" });
  await type("Zone", "Aisle 1");
  await addItems("Expected", ["10", "10", "10"]);
  await type("Actual quantity of A", "12");
  await type("Actual quantity of B", "7");
  await type("Actual quantity of C", "10");
  shows("Over (+2)");
  shows("Short (−3)");
  for (const total of ["Over: 1", "Short: 1", "Matched: 1", "Uncounted: 0"])
    expect(screen.getByLabelText(total)).toBeOnTheScreen();
  for (const text of ["1", "1.", "1.5"]) await type("Actual quantity of B", text);
  await tap("Close check");
  const { checks, checkItems } = await storedData();
  expect([checks[0].status, checkItems[1].actualQty]).toEqual(["Open", 7]);
});

test("acceptance 9: packing shows its progress and is clamped", async () => {
  await launch({ url: "/packing/new" });
  await type("Order number", "P-1");
  await tap("Urgent");
  await addItems("Required", ["4", "6"]);
  await type("Packed quantity of A", "4");
  await type("Packed quantity of B", "3");
  ["100%", "50%", "70%", "In progress"].forEach(shows);
  await type("Packed quantity of B", "9");
  expect((await storedData()).packingItems[1].packedQty).toBe(6);
});

test("an announcement is shared as plain text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await launch({ url: "/announcement/new" });
  await type("Title", "A & B <dock>");
  await type("Body", "Ask O'Brien");
  await tap("Urgent");
  await tap("Save");
  await tap("Share");
  expect(share).toHaveBeenCalledWith({ message: "[URGENT] A & B <dock>\nAsk O'Brien" });
});

async function startCheck() {
  await launch({ url: "/check/new" });
  await type("Zone", "Aisle 1");
  await addItems("Expected", ["10", "10"]);
}

test("a count that cannot be saved says so, and its badge goes back to what is stored", async () => {
  await startCheck();
  await type("Actual quantity of A", "7");
  phoneStorage.failFrom(0);
  await type("Actual quantity of A", "12");
  shows("Not saved. Enter it again.");
  shows("Short (−3)");
  expect(screen.queryByText("Over (+2)")).toBeNull();
  expect((await storedData()).checkItems[0].actualQty).toBe(7);
});

test("closing with an item uncounted asks first", async () => {
  await startCheck();
  await type("Actual quantity of A", "10");
  await tap("Close check");
  shows("Close with 1 item uncounted?");
  await tap("Keep counting");
  expect((await storedData()).checks[0].status).toBe("Open");
  await tap("Close check");
  await tap("Close anyway");
  expect((await storedData()).checks[0].status).toBe("Closed");
  expect(screen.queryByLabelText("Actual quantity of A")).toBeNull();
});

test("a supplier's reference cannot be used twice", async () => {
  await launch({ url: "/receipt/new" });
  for (const isSecond of [false, true]) {
    if (isSecond) await relaunch({ url: "/receipt/new" });
    await type("Supplier name", "Acme");
    await type("Reference number", "R-1");
    await tap("Save");
  }
  shows("This supplier already has a receipt with this reference.");
  expect((await storedData()).receipts).toHaveLength(1);
});

test("an order goes to an active person, and Home's card lists it only if it is pressing", async () => {
  const staff = [aPerson("Mai"), aPerson("Leaver", { active: false })];
  await launch({ data: { staff }, url: "/packing/new" });
  await type("Order number", "P-1");
  await tap("Urgent");
  await tap(/^Assignee/);
  expect(screen.queryByText("Leaver")).toBeNull();
  await tap(/Mai/);
  await addItems("Required", ["4"]);
  await relaunch({ url: "/packing/new" });
  await type("Order number", "P-2");
  await addItems("Required", ["4"]);
  expect((await storedData()).packingOrders[0].assigneeStaffId).toBe(staff[0].id);

  await relaunch();
  await tap(/Urgent and High orders/);
  shows("P-1");
  expect(screen.queryByText("P-2")).toBeNull();
});
