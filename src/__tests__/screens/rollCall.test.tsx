import { fireEvent } from "@testing-library/react-native";
import { Avatar } from "@/components/ui/Avatar";
import { launch, screen, settle, storedData, tap, within } from "../support/app";
import { aPerson, aPlan } from "../support/builders";

// Every row draws one avatar, so counting these counts the rows that were redrawn.
jest.mock("@/components/ui/Avatar", () => ({ Avatar: jest.fn(() => null) }));

const [mai, ravi, sora] = ["Mai", "Ravi", "Sora"].map(name => aPerson(name));

test("a mark redraws its own row and no other, on this screen or beneath it", async () => {
  await launch({ data: aPlan([["2027-03-01", "06:00-14:00", [mai, ravi, sora]]]) });
  await tap(screen.getByTestId("current-shift"));
  Avatar.mockClear();
  await tap(screen.getAllByRole("radio", { name: "Confirmed" })[1]);
  expect(Avatar.mock.calls.map(([props]) => props.person.name)).toEqual(["Ravi"]);
  expect(within(screen.getByTestId("counts")).getByLabelText("1 Confirmed")).toBeOnTheScreen();
});

test("marks tapped faster than they are written are all stored", async () => {
  const crew = Array.from({ length: 20 }, (_, number) => aPerson(`Packer ${number}`));
  const data = aPlan([["2027-03-01", "06:00-14:00", crew]]);
  await launch({ url: `/shift/${data.shifts[0].id}`, data });
  for (const control of screen.getAllByRole("radio", { name: "Absent" })) fireEvent.press(control);
  await settle();
  expect((await storedData()).assignments.map(one => one.status)).toEqual(Array(20).fill("Absent"));
});

test("an ended shift points out the unmarked, and Confirm the rest can be undone", async () => {
  const data = aPlan([["2027-02-28", "06:00-14:00", [mai, [ravi, "Absent"]]]]);
  await launch({ data });
  await tap(/1 ended shift has unmarked people/);
  expect(screen.getByText("This shift has ended and 1 person is unmarked.")).toBeOnTheScreen();
  await tap("Confirm the rest");
  expect((await storedData()).assignments.map(one => one.status)).toEqual(["Confirmed", "Absent"]);
  await tap("Undo");
  expect((await storedData()).assignments).toEqual(data.assignments);
});

test("when nobody is free, cover says why", async () => {
  const data = aPlan([
    ["2027-03-01", "06:00-14:00", [[mai, "Absent"], ravi]],
    ["2027-03-01", "10:00-18:00", [sora]],
  ]);
  await launch({ url: `/shift/${data.shifts[0].id}?cover=${data.assignments[0].id}`, data });
  expect(
    screen.getByText("1 person is already on this shift. 1 person is on a shift that overlaps.")
  ).toBeOnTheScreen();
});

test("time off from a person's page lists the shifts that need cover, one after another", async () => {
  const data = aPlan([
    ["2027-03-01", "14:00-22:00", [mai]],
    ["2027-03-03", "14:00-22:00", [mai]],
    ["2027-03-04", "14:00-22:00", [mai]],
  ]);
  await launch({ url: `/staff/${mai.id}`, data: { ...data, staff: [mai, ravi] } });
  expect(screen.getByLabelText("24 Hours this week")).toBeOnTheScreen();
  await tap("Mark absent");
  await tap(/^Last day/);
  await tap(/Wednesday,? 3 March/);
  await tap("Mark absent");
  expect(screen.getAllByTestId("absence")).toHaveLength(2);
  await tap(screen.getAllByRole("button", { name: "Find cover for Mai" })[0]);
  await tap(/Ravi/);
  expect(screen.getByText("Covered by Ravi")).toBeOnTheScreen();
  expect((await storedData()).assignments).toMatchObject([
    { status: "Absent" },
    { status: "Absent" },
    { status: "Scheduled" },
    { staffId: ravi.id, status: "Scheduled", coversAssignmentId: data.assignments[0].id },
  ]);
});

test("after midnight, time off starts with the night that is running", async () => {
  await launch({
    at: "2027-03-02T00:30",
    url: `/staff/${mai.id}`,
    data: aPlan([["2027-03-01", "22:00-06:00", [mai]]]),
  });
  await tap("Mark absent");
  await tap("Mark absent");
  expect((await storedData()).assignments).toMatchObject([{ status: "Absent" }]);
});
