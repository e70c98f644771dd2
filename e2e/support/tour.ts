import { generateSamples } from "../../src/lib/samples/generate";

export const TOUR_TIME = "2027-03-03T07:10:00Z";

/** Sample data, and the address of every screen on it. */
export async function sampleTour(options = {}) {
  const samples = await generateSamples({
    seed: 7,
    now: new Date(TOUR_TIME),
    language: "en",
    ...options,
  });
  const { staff, shifts, assignments, receipts, checks, packingOrders, announcements } =
    samples.data;
  const absence = assignments.findLast(one => one.status === "Absent");
  const person = staff.find(one => one.active && one.photoFile);
  const records = {
    staff: person,
    shift: shifts.find(shift => shift.id === absence.shiftId),
    receipt: receipts.find(one => one.status === "Pending"),
    check: checks.find(one => one.status === "Open"),
    packing: packingOrders[1],
    announcement: announcements[0],
  };
  const screens = {
    home: "/",
    "staff list": "/staff",
    week: "/schedule",
    "by person": "/schedule?view=people",
    month: "/schedule?view=month",
    "empty week": "/schedule?date=2027-03-08",
    cover: `/shift/${absence.shiftId}?cover=${absence.id}`,
    pdf: "/schedule-pdf?date=2027-03-03",
    report: "/attendance?from=2027-02-22&to=2027-03-07",
    receiving: "/operations?segment=receiving",
    inventory: "/operations?segment=inventory",
    "packing list": "/operations?segment=packing",
    announcements: "/announcements",
    more: "/more",
    missing: "/no/such/page",
  };
  for (const [kind, { id }] of Object.entries(records)) {
    Object.assign(screens, {
      [kind]: `/${kind}/${id}`,
      [`new ${kind}`]: `/${kind}/new`,
      [`edit ${kind}`]: `/${kind}/${id}/edit`,
    });
  }
  return { ...samples, screens };
}
