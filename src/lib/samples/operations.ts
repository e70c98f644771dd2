import type { Announcement, Dataset, Priority, Role, Staff } from "@/lib/records/model";
import { type Day, plusDays } from "@/lib/time/days";
import { pastDays, productsOf, someProducts } from "./catalogue";
import { cycled } from "./dice";
import { fictionalPhone } from "./names";
import { minutesAgo, momentOn, type Scene } from "./scene";

function oneWithRole(staff: readonly Staff[], role: Role, turn: number): string | null {
  const able = staff.filter(person => person.active && person.role === role);
  return able.length > 0 ? cycled(able, turn).id : null;
}

/** The last two are still Pending. */
export function makeReceipts(
  scene: Scene,
  count: number
): Pick<Dataset, "receipts" | "receiptLines"> {
  const { dice, words, today } = scene;
  const days = [...pastDays(scene, count - 2), plusDays(today, -1), today];
  const made = days.map((receivedDate, index) => {
    const supplier = index % words.suppliers.length;
    const isPending = index >= count - 2;
    const receipt = {
      id: dice.id(),
      supplierName: cycled(words.suppliers, supplier),
      supplierContact: fictionalPhone(999 - supplier),
      referenceNo: `DN-${48_210 + index * 7 + dice.between(0, 6)}`,
      receivedDate,
      status: isPending ? ("Pending" as const) : ("Completed" as const),
      completedAt: isPending ? null : momentOn(receivedDate),
      notes: index === count - 2 ? words.receiptNote : null,
      isSample: true,
    };
    const lines = productsOf(scene)
      .filter(product => product.supplier === supplier)
      .map(({ sku, name, carton }) => ({
        id: dice.id(),
        receiptId: receipt.id,
        sku,
        productName: name,
        quantity: carton * dice.between(4, 20),
      }));
    return { receipt, lines };
  });
  return { receipts: made.map(one => one.receipt), receiptLines: made.flatMap(one => one.lines) };
}

/** Which way each item's count is out, or null where it has not been counted. */
const CLOSED_COUNT = [0, -1, 0, 0, 1, 0];
const OPEN_COUNT = [0, 1, -1, 0, null, null];

/** The last is still open. */
export function makeChecks(
  scene: Scene,
  count: number,
  staff: readonly Staff[]
): Pick<Dataset, "checks" | "checkItems"> {
  const { dice, words, today } = scene;
  const made = [...pastDays(scene, count - 1), today].map((date, index) => {
    const isOpen = date === today;
    const check = {
      id: dice.id(),
      zone: cycled(words.zones, count - 1 - index),
      date,
      counterStaffId: oneWithRole(staff, "Inventory", index),
      status: isOpen ? ("Open" as const) : ("Closed" as const),
      closedAt: isOpen ? null : momentOn(date, "23:10"),
      isSample: true,
    };
    const drifts = isOpen ? OPEN_COUNT : dice.shuffled(CLOSED_COUNT);
    const items = someProducts(scene, drifts.length).map(({ sku, name, carton }, place) => {
      const expectedQty = carton * dice.between(3, 12) + dice.between(0, carton - 1);
      const drift = cycled(drifts, place);
      const actualQty = drift === null ? null : expectedQty + drift * dice.between(1, 4);
      return { id: dice.id(), checkId: check.id, sku, name, expectedQty, actualQty };
    });
    return { check, items };
  });
  return { checks: made.map(one => one.check), checkItems: made.flatMap(one => one.items) };
}

interface OrderPlan {
  readonly priority: Priority;
  readonly dueDate: Day;
  /** The share of each item that is packed. */
  readonly packed: readonly number[];
}

const USUAL_PRIORITIES: readonly Priority[] = ["Normal", "Normal", "High", "Normal", "Low"];

/** The last three are still open. */
export function makeOrders(
  scene: Scene,
  count: number,
  staff: readonly Staff[]
): Pick<Dataset, "packingOrders" | "packingItems"> {
  const { dice, words, today } = scene;
  const plans: OrderPlan[] = [
    ...pastDays(scene, count - 3).map((dueDate, index) => ({
      priority: cycled(USUAL_PRIORITIES, index),
      dueDate,
      packed: [1, 1, 1],
    })),
    { priority: "Low", dueDate: plusDays(today, 5), packed: [0, 0] },
    { priority: "High", dueDate: plusDays(today, 1), packed: [0.5, 0, 0, 0] },
    { priority: "Urgent", dueDate: today, packed: [1, 0.5, 0] },
  ];
  const made = plans.map(({ priority, dueDate, packed }, index) => {
    const order = {
      id: dice.id(),
      orderNo: `SO-${10_431 + index}`,
      destination: cycled(words.destinations, count - 1 - index),
      priority,
      assigneeStaffId: oneWithRole(staff, "Packing", index),
      dueDate,
      isSample: true,
      createdAt: momentOn(dueDate < today ? plusDays(dueDate, -2) : plusDays(today, -1)),
    };
    const items = someProducts(scene, packed.length).map(({ sku, name }, place) => {
      const requiredQty = 2 * dice.between(2, 12);
      const packedQty = requiredQty * cycled(packed, place);
      return { id: dice.id(), orderId: order.id, sku, name, requiredQty, packedQty };
    });
    return { order, items };
  });
  return {
    packingOrders: made.map(one => one.order),
    packingItems: made.flatMap(one => one.items),
  };
}

const NOTICE_AGES = [
  { type: "General", hours: 20 * 24 },
  { type: "Info", hours: 4 * 24 },
  { type: "Reminder", hours: 26 },
  { type: "Urgent", hours: 1 },
] as const;

export function makeAnnouncements(scene: Scene, count: number): Announcement[] {
  return NOTICE_AGES.slice(-count).map(({ type, hours }) => {
    const [title, body] = scene.words.notices[type];
    const createdAt = minutesAgo(scene, hours * 60);
    return { id: scene.dice.id(), title, body, type, createdAt, isSample: true };
  });
}
