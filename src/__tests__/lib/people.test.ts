import { createNamer } from "@/lib/staff/namesakes";
import { tidyPhone } from "@/lib/staff/phone";
import { deleteStaff, findDuplicate, saveStaff } from "@/lib/staff/rules";
import { searchStaff } from "@/lib/staff/search";
import { initialsOf } from "@/lib/text/initials";
import { anAssignment, aPerson, aShift, aWarehouse, testId } from "../support/builders";

describe("phones", () => {
  test.each([
    ["(202) 555-0143", "202 555-0143"],
    ["202.555.0143", "202-555-0143"],
    ["２０２ー５５５ー０１４３", "202-555-0143"],
    ["\u202a+1 202\u00a0555\u20110143\u202c", "+1 202 555-0143"],
    ["  ", ""],
  ])("%s is stored as %j", (typed, stored) => expect(tidyPhone(typed)).toBe(stored));

  test.each(["------", "abc123", "12345", "1".repeat(21)])("%s is refused", typed => {
    expect(tidyPhone(typed)).toBeNull();
  });
});

describe("search", () => {
  const crew = [
    ...[
      "Trần Văn Đức",
      "タナカ",
      "कोमल",
      "कमल",
      "Martha Jones",
      "Marta Diaz",
      "Sean O'Brien",
      "山田 太郎",
      "ガク",
      "カク",
    ].map(name => aPerson(name)),
    aPerson("Ravi", { phone: "202 555-0143" }),
    aPerson("Budi", { phone: "202 555-0144" }),
  ];
  test.each([
    ["duc", ["Trần Văn Đức"]],
    ["DUC tran", ["Trần Văn Đức"]],
    ["ｒａｖｉ", ["Ravi"]],
    ["たなか", ["タナカ"]],
    ["かく", ["カク"]],
    ["山田太郎", ["山田 太郎"]],
    ["कोमल", ["कोमल"]],
    ["कमल", ["कमल"]],
    ["obrien", ["Sean O'Brien"]],
    ["marta", ["Marta Diaz", "Martha Jones"]],
    ["jonez", ["Martha Jones"]],
    ["(202) 555.0143", ["Ravi"]],
    ["2025550145", []],
    ["zzzz", []],
  ])("%s finds %j", (query, names) => {
    expect(searchStaff(crew, query).map(person => person.name)).toEqual(names);
  });
});

test("namesakes are told apart by role, then phone, then number", () => {
  const staff = [
    aPerson("Mai", { role: "Packing" }),
    aPerson("mai"),
    aPerson("Ravi", { phone: "202 555-0143" }),
    aPerson("Ravi", { phone: "202 555-0177" }),
    aPerson("Sora"),
    aPerson("Sora"),
    aPerson("Budi"),
    aPerson("Budi", { isSample: true }),
  ];
  expect(staff.map(createNamer(staff, role => role))).toEqual([
    "Mai (Packing)",
    "mai (General)",
    "Ravi (…0143)",
    "Ravi (…0177)",
    "Sora (General 1)",
    "Sora (General 2)",
    "Budi",
    "Budi",
  ]);
});

test.each([
  ["Nguyễn Thị Mai", "NM"],
  ["ravi", "R"],
  ["김하늘", "김"],
  ["कोमल शर्मा", "को"],
  ["प्रिया पाल", "प्रि"],
  ["🙂", "🙂"],
])("%s shows as %s", (name, initials) => {
  expect(initialsOf(name, 2)).toBe(initials);
});

test("a duplicate is the same name and phone, and never a sample", () => {
  const mai = aPerson("Mai", { phone: "202 555-0143" });
  const { records } = aWarehouse({ staff: [mai, aPerson("Ravi", { isSample: true })] });
  expect(findDuplicate(records, { name: "MAI", phone: "2025550143" })).toBe(mai);
  expect(findDuplicate(records, { name: "Mai", phone: "" })).toBeUndefined();
  expect(findDuplicate(records, { name: "Ravi", phone: "" })).toBeUndefined();
  expect(findDuplicate(records, mai)).toBeUndefined();
});

describe("leaving", () => {
  const mai = aPerson("Mai");
  const [past, running, coming] = [
    aShift("2027-02-26", "06:00-14:00"),
    aShift("2027-02-28", "23:00-08:00"),
    aShift("2027-03-02", "06:00-14:00"),
  ];
  const on = (...shifts) => ({
    staff: [mai],
    shifts,
    assignments: shifts.map(shift => anAssignment(shift, mai)),
  });
  const order = { id: testId(), assigneeStaffId: mai.id };
  const withOrder = packedQty => ({
    packingOrders: [order],
    packingItems: [{ id: testId(), orderId: order.id, requiredQty: 4, packedQty }],
  });

  test("a shift that has not ended, or an open order, blocks deleting", () => {
    expect(aWarehouse(on(past, running)).run(deleteStaff, mai.id)).toEqual({
      refused: "stillNeeded",
      shifts: 1,
      orders: 0,
    });
    expect(aWarehouse({ ...on(), ...withOrder(3) }).run(deleteStaff, mai.id)).toEqual({
      refused: "stillNeeded",
      shifts: 0,
      orders: 1,
    });
  });

  test("deleting takes past assignments, and leaves checks and orders without the person", () => {
    const check = { id: testId(), counterStaffId: mai.id };
    const warehouse = aWarehouse({ ...on(past), ...withOrder(4), checks: [check] });
    warehouse.run(deleteStaff, mai.id);
    expect(warehouse.data()).toMatchObject({ staff: [], assignments: [], shifts: [past] });
    expect(warehouse.data().checks).toEqual([{ id: check.id }]);
    expect(warehouse.data().packingOrders).toEqual([{ id: order.id }]);
  });

  test("setting inactive takes them off only the shifts that have not started", () => {
    const warehouse = aWarehouse(on(past, running, coming));
    warehouse.run(saveStaff, { ...mai, active: false, leaveComingShifts: true });
    expect(warehouse.data().assignments.map(one => one.shiftId)).toEqual([past.id, running.id]);
  });
});
