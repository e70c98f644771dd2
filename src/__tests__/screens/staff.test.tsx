import { Linking } from "react-native";
import { launch, relaunch, screen, storedData, tap, type, within } from "../support/app";
import { aPerson, aPlan } from "../support/builders";
import { disk } from "../support/phoneFiles";
import { phoneStorage } from "../support/phoneStorage";

const rows = () => screen.queryAllByTestId("staff-row");

test("acceptance 1: on an empty first run, a name alone adds someone, who is there after a restart", async () => {
  await launch();
  expect(screen.getByRole("button", { name: "Generate sample data" })).toBeOnTheScreen();
  await tap("Add staff");
  await type("Name", "  Mai ");
  await tap("Save");
  expect(within(rows()[0]).getByText("Mai")).toBeOnTheScreen();
  await relaunch({ url: "/staff" });
  expect(rows()).toHaveLength(1);
  expect((await storedData()).staff[0].id).toHaveLength(21);
});

test("acceptance 2: Packing with Active shows two of five", async () => {
  const packer = (name, active) => aPerson(name, { role: "Packing", active });
  await launch({
    url: "/staff",
    data: {
      staff: [packer("A", true), packer("B", true), packer("C", false), aPerson("D"), aPerson("E")],
    },
  });
  await tap("Packing", "radio");
  await tap("Active", "radio");
  expect(rows()).toHaveLength(2);
  await tap("All", "radio");
  expect(rows()).toHaveLength(3);
});

test("bad input is explained beside its field and stays", async () => {
  await launch({ url: "/staff/new" });
  await type("Phone", "abc123");
  await tap("Save");
  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  expect(screen.getByText(/^Use 6 to 20 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("abc123");
  await type("Name", "x".repeat(61));
  expect(screen.getByText("Shorten this to 60 characters or fewer.")).toBeOnTheScreen();
});

test("Save and add another keeps the role, and a duplicate is allowed after a warning", async () => {
  await launch({ url: "/staff/new" });
  await tap("Packing");
  for (const phone of ["(202) 555-0143", "202.555.0143"]) {
    await type("Name", "Mai");
    await type("Phone", phone);
    await tap("Save and add another");
  }
  await tap("Save anyway");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  expect((await storedData()).staff).toMatchObject([
    { role: "Packing", phone: "202 555-0143" },
    { role: "Packing", phone: "202-555-0143" },
  ]);
});

test("a failed save keeps the form, and leaving it asks first", async () => {
  await launch({ url: "/staff/new" });
  await type("Name", "Mai");
  phoneStorage.failFrom(0);
  await tap("Save");
  expect(screen.getByTestId("toast")).toHaveTextContent(/Not saved/);
  await tap("Close");
  await tap("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mai");
  await tap("Close");
  await tap("Discard");
  expect(screen).toHavePathname("/");
});

test("deleting someone with a coming shift offers Set inactive, which names the shifts they leave", async () => {
  const mai = aPerson("Mai");
  await launch({
    url: `/staff/${mai.id}/edit`,
    data: aPlan([["2027-03-02", "06:00-14:00", [mai], { label: "Dock" }]]),
  });
  await type("Phone", "202 555-0143");
  await tap("Delete");
  expect(screen.getByText("Mai cannot be deleted yet")).toBeOnTheScreen();
  await tap("Set inactive");
  expect(screen.getByText(/^Dock, Tue,? 2 Mar 06:00–14:00$/)).toBeOnTheScreen();
  await tap("Take them off");
  expect(await storedData()).toMatchObject({
    staff: [{ active: false, phone: "202 555-0143" }],
    assignments: [],
  });
  await tap("Undo");
  expect(await storedData()).toMatchObject({
    staff: [{ active: true }],
    assignments: [{ staffId: mai.id }],
  });
});

test("a deleted person's photo is kept for as long as Undo can bring them back", async () => {
  const mai = aPerson("Mai", { photoFile: "mai.jpg" });
  disk.folders.add("file:///documents/photos");
  disk.files.set("file:///documents/photos/mai.jpg", Buffer.from("jpeg"));
  await launch({
    url: `/staff/${mai.id}/edit`,
    data: aPlan([["2027-02-02", "06:00-14:00", [mai]]]),
  });
  await tap("Delete");
  expect(screen.getByText(/^Their 1 past shift goes too/)).toBeOnTheScreen();
  await tap("Delete");
  expect(await storedData()).toMatchObject({ staff: [], assignments: [] });
  expect(disk.namesIn("documents/photos")).toEqual(["mai.jpg"]);
  await tap("Add staff");
  await type("Name", "Ravi");
  await tap("Save");
  expect(disk.namesIn("documents/photos")).toEqual([]);
});

test("a real number is dialled, and a sample's never is", async () => {
  const dial = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const staff = [
    aPerson("Mai", { phone: "+1 202 555-0143" }),
    aPerson("Sam", { phone: "202 555-0144", isSample: true }),
  ];
  await launch({ url: `/staff/${staff[0].id}`, data: { staff } });
  await tap("Call Mai");
  await relaunch({ url: `/staff/${staff[1].id}` });
  await tap("Call Sam");
  expect(dial.mock.calls).toEqual([["tel:+12025550143"]]);
});
