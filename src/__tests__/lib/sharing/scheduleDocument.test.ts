import fc from "fast-check";
import { layOut } from "@/lib/sharing/pages";
import { scheduleDocument } from "@/lib/sharing/scheduleDocument";
import { anAssignment, aPerson, aShift, aWarehouse } from "../../support/builders";
import { english } from "../../support/wording";

const documentOf = (data, options = {}) =>
  scheduleDocument(
    aWarehouse(data).records,
    { day: "2027-03-03", statuses: true, madeAt: new Date("2027-03-01T07:00"), ...options },
    english
  );

/** The table's rows as the text of their cells. */
const tableOf = ({ html }) =>
  [...html.matchAll(/<tr>(.*?)<\/tr>/g)].map(([, row]) =>
    [...row.matchAll(/<t[hd].*?>(.*?)<\/t[hd]>/g)].map(([, cell]) =>
      cell.replace(/(<.*?>)+/g, " ").trim()
    )
  );

const [mai, ravi, sora] = ["Mai", "Ravi", "Sora"].map(name => aPerson(name));
const dock = day => aShift(day, "06:00-14:00", { label: "Dock" });
const [monday, tuesday, alsoTuesday] = ["2027-03-01", "2027-03-02", "2027-03-02"].map(dock);
const night = aShift("2027-03-07", "22:00-06:00");
const week = {
  staff: [sora, ravi, mai],
  shifts: [night, monday, tuesday, alsoTuesday, dock("2027-03-04"), dock("2027-03-08")],
  assignments: [
    anAssignment(monday, sora),
    anAssignment(monday, ravi, "Absent"),
    anAssignment(monday, mai, "Confirmed"),
    anAssignment(tuesday, ravi),
    anAssignment(alsoTuesday, mai),
    anAssignment(night, sora),
  ],
};

test("days are columns from Monday, and the same label and times share a row", () => {
  const [days, ...rows] = tableOf(documentOf(week));
  expect([days[1], days[7]]).toEqual(["Mon 1 Mar", "Sun 7 Mar"]);
  expect(rows).toEqual([
    ["Dock 06:00–14:00", "✓ Mai ✕ Ravi ○ Sora", "○ Mai ○ Ravi", "", "Nobody yet", "", "", ""],
    ["Shift 22:00–06:00\u00a0+1", "", "", "", "", "", "", "○ Sora"],
  ]);
});

test("someone left Scheduled on an ended shift is shown and explained as unmarked", () => {
  expect(documentOf(week).html).not.toContain("? Unmarked");
  const later = documentOf(week, { madeAt: new Date("2027-03-01T14:00") });
  expect(tableOf(later)[1][1]).toBe("✓ Mai ✕ Ravi ? Sora");
  expect(later.html).toContain("? Unmarked");
});

test("without statuses, the document is the same whatever the marks are", () => {
  const assignments = week.assignments.map(one => ({ ...one, status: "Confirmed" }));
  const plain = documentOf(week, { statuses: false });
  expect(tableOf(plain)[1][1]).toBe("Mai Ravi Sora");
  expect(documentOf({ ...week, assignments }, { statuses: false })).toEqual(plain);
});

test("typed text stays text, namesakes differ, and no phone number is printed", () => {
  const shift = aShift("2027-03-01", "06:00-14:00", { label: "</th><script>" });
  const staff = [
    aPerson("A & B <dock>", { phone: "202 555 0143" }),
    aPerson("Mai", { role: "Packing" }),
    aPerson("Mai", { role: "Receiving" }),
  ];
  const assignments = staff.map(person => anAssignment(shift, person));
  const made = documentOf({ staff, shifts: [shift], assignments });
  expect(tableOf(made)[1].slice(0, 2)).toEqual([
    "&lt;/th&gt;&lt;script&gt; 06:00–14:00",
    "○ A &amp; B &lt;dock&gt; ○ Mai (Packing) ○ Mai (Receiving)",
  ]);
  expect(made.html).not.toContain("0143");
});

test("the page and the file's name say what became of samples", () => {
  const sample = aShift("2027-03-01", "09:00-10:00", { label: "Pretend", isSample: true });
  const alone = documentOf({ shifts: [sample] });
  expect(alone.fileName).toBe("Schedule-2027-03-01-to-2027-03-07-SAMPLE.pdf");
  expect(alone.html).toContain("Sample data. These are not real shifts.");
  const mixed = documentOf({ shifts: [sample, monday] });
  expect(mixed.fileName).toBe("Schedule-2027-03-01-to-2027-03-07-samples-left-out.pdf");
  expect(mixed.html).toContain("Sample shifts are left out.");
  expect(mixed.html).not.toContain("Pretend");
});

test("breaking pages keeps every name once, in order, and makes no empty page", () => {
  const cell = fc.option(fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 60 })));
  const grids = fc.array(fc.array(cell, { minLength: 7, maxLength: 7 }), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(grids, grid => {
      const rows = grid.map((cells, row) => ({
        label: `Row ${row}`,
        times: "06:00–14:00",
        cells: cells.map(
          size =>
            size &&
            Array.from({ length: size[0] }, (_, place) => ({
              name: `${row}.${place}`.padEnd(size[1], "n"),
            }))
        ),
      }));
      const { pages } = layOut(rows);
      const names = parts =>
        grid[0].map((_, day) => parts.flatMap(part => part.cells[day] ?? []).map(one => one.name));
      expect(names(pages.flat())).toEqual(names(rows));
      expect(pages.filter(page => page.length === 0)).toEqual([]);
    }),
    { seed: 1, numRuns: 20 }
  );
});
