import { formatFor } from "@/i18n/format";
import { closeCheck, recordCount, saveCheck } from "@/lib/operations/checks";
import { recordPacked, savePackingOrder } from "@/lib/operations/packingOrders";
import { progressOf } from "@/lib/operations/packingProgress";
import { packingQueue } from "@/lib/operations/packingQueue";
import { groupMarkOf, readQuantity } from "@/lib/operations/quantity";
import { saveReceipt } from "@/lib/operations/receipts";
import { aPerson, aWarehouse, testId } from "../support/builders";

const line = (quantity, lineId = null) => ({ lineId, sku: "A", name: "", quantity });
const draft = more => ({
  id: testId(),
  isNew: true,
  staffId: null,
  priority: "Normal",
  dueDate: null,
  lines: [line(6)],
  ...more,
});

test.each([
  ["en", "1,000", 1000],
  ["en", " 1 000 ", 1000],
  ["en", "１２", 12],
  ["hi", "१,००,०००", 100000],
  ["fr", "1\u202f000", 1000],
  ["vi", "1.000", 1000],
  ["en", "0", 0],
  ...["", "1.5", "1,5", "1.000", "1e3", "-1", "1000000"].map(text => ["en", text, undefined]),
  ["fr", "1,000", undefined],
  ["es", "1.5", undefined],
])("in %s, %j is %s", (locale, text, quantity) => {
  expect(readQuantity(text, groupMarkOf(formatFor(locale).number(1e6)), 0).quantity).toBe(quantity);
});

test("a reference is unique per supplier, whatever its case, and a sample is never in the way", () => {
  const { run } = aWarehouse({
    receipts: [{ id: testId(), supplierName: "Acme", referenceNo: "R-1", isSample: true }],
  });
  const save = (supplierName, referenceNo) =>
    run(saveReceipt, draft({ supplierName, referenceNo })).refused;
  expect([save("Acme", "R-1"), save("ACME", " r-1 "), save("Other", "R-1")]).toEqual([
    undefined,
    "referenceTaken",
    undefined,
  ]);
});

test.each([saveCheck, savePackingOrder])("samples and real records never mix (%p)", rule => {
  const [real, sample] = [aPerson("Mai"), aPerson("Ravi", { isSample: true })];
  const { run } = aWarehouse({ staff: [real, sample] });
  for (const [first, second] of [
    [real, sample],
    [sample, real],
  ]) {
    const record = draft({ staffId: first.id });
    expect(Object.values(run(rule, record).put)[0][0].isSample).toBe(first.isSample);
    expect(run(rule, { ...record, staffId: second.id }).refused).toBe("mixesSamples");
  }
});

test("closing asks about uncounted items, then locks the check", () => {
  const { run } = aWarehouse();
  const check = draft();
  const itemId = run(saveCheck, check).put.checkItems[0].id;
  expect(run(closeCheck, check)).toEqual({ refused: "uncounted", count: 1 });
  run(closeCheck, { ...check, evenIfUncounted: true });
  expect(run(recordCount, { itemId, quantity: 1 }).refused).toBe("locked");
  expect(run(saveCheck, check).refused).toBe("locked");
});

test("an order needs an item, and lowering what it requires clamps what is packed", () => {
  const { run, data } = aWarehouse();
  expect(run(savePackingOrder, draft({ lines: [] })).refused).toBe("noLines");
  const order = draft();
  const itemId = run(savePackingOrder, order).put.packingItems[0].id;
  run(recordPacked, { itemId, quantity: 5 });
  run(savePackingOrder, { ...order, lines: [line(3, itemId)] });
  expect(data().packingItems).toMatchObject([{ id: itemId, packedQty: 3 }]);
});

test("only a Done order shows 100%", () => {
  expect(progressOf([{ packedQty: 999, requiredQty: 1000 }]).share).toBe(0.99);
});

test("orders go by priority, then due date, with none last", () => {
  const warehouse = aWarehouse();
  const orders = [
    ["Urgent", "2027-03-02"],
    ["Urgent", "2027-03-09"],
    ["Urgent", null],
    ["High", null],
    ["Low", "2027-03-01"],
  ].map(([priority, dueDate]) => draft({ priority, dueDate }));
  for (const order of [...orders].reverse()) warehouse.run(savePackingOrder, order);
  expect(packingQueue(warehouse.records, "all").map(one => one.id)).toEqual(
    orders.map(one => one.id)
  );
  expect(packingQueue(warehouse.records, "pressing")).toHaveLength(4);
});
