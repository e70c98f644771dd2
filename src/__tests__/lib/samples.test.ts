import fc from "fast-check";
import { applyChange } from "@/lib/records/change";
import { COLLECTIONS, LANGUAGES, PRIORITIES, ROLES } from "@/lib/records/model";
import { createRecords, toDataset } from "@/lib/records/records";
import { removeSamples, replaceSamples } from "@/lib/samples/changes";
import { generateSamples } from "@/lib/samples/generate";
import { COUNTED, PATTERNS, plannedCounts } from "@/lib/samples/plan";
import { thingsToTry } from "@/lib/samples/thingsToTry";
import { allDuties, byStart, crewOf } from "@/lib/schedule/shifts";
import { recordSchemas } from "@/lib/schemas/records";
import { dayOf } from "@/lib/time/days";
import { phaseOf, spanOf, wallMinute } from "@/lib/time/span";
import { aDataset, anAssignment, aPerson, aShift } from "../support/builders";

beforeAll(() => setTimeZone("Europe/Paris"));

const EDGES = ["03-01T00:05", "03-07T23:55", "03-28T03:00", "10-31T02:30", "12-31T23:59"];
const request = {
  seed: fc.integer(),
  language: fc.constantFrom(...LANGUAGES),
  now: fc.oneof(
    fc.constantFrom(...EDGES).map(edge => new Date(`2027-${edge}`)),
    fc.integer({ min: 0, max: 525_600 }).map(minute => new Date(2027, 0, 1, 0, minute))
  ),
};
const options = {
  crew: fc.constantFrom(12, 45, 150),
  history: fc.constantFrom(2, 3),
  pattern: fc.constantFrom(...PATTERNS),
};
const always = (input, numRuns, check) =>
  fc.assert(fc.asyncProperty(fc.record(input), check), { seed: 5, numRuns });

test("any options give valid, repeatable records in the promised numbers", () =>
  always({ ...request, ...options }, 30, async input => {
    const { data, photos } = await generateSamples(input);
    const records = createRecords(data);
    expect(JSON.stringify((await generateSamples(input)).data)).toBe(JSON.stringify(data));
    for (const name of COUNTED) expect(data[name]).toHaveLength(plannedCounts(input)[name]);
    for (const name of COLLECTIONS)
      expect(data[name].filter(one => !recordSchemas[name].safeParse(one).success)).toEqual([]);
    expect(data.staff.flatMap(person => person.photoFile ?? [])).toEqual([...photos.keys()]);
    const duties = data.staff.map(({ id }) =>
      allDuties(records, id).sort((a, b) => byStart(a.shift, b.shift))
    );
    expect(duties.flat()).toHaveLength(data.assignments.length);
    const shortRests = duties.flatMap(own =>
      own.slice(1).filter(({ shift }, at) => spanOf(shift).from - spanOf(own[at].shift).to < 660)
    );
    expect(shortRests).toEqual([]);
    const coming = duties
      .flat()
      .filter(one => phaseOf(one.shift, wallMinute(input.now)) === "coming");
    expect(coming.filter(one => one.assignment.status === "Confirmed")).toEqual([]);
  }));

test("the default set has something to try for each feature, at any hour", () =>
  always(request, 150, async input => {
    const { data } = await generateSamples(input);
    const records = createRecords(data);
    const now = wallMinute(input.now);
    expect(new Set(data.staff.map(person => person.role))).toEqual(new Set(ROLES));
    expect(new Set(data.packingOrders.map(order => order.priority))).toEqual(new Set(PRIORITIES));
    const leaver = data.staff.find(person => !person.active);
    expect(allDuties(records, leaver.id).length).toBeGreaterThan(0);
    expect(data.assignments.some(one => one.coversAssignmentId)).toBe(true);
    const crews = shifts => shifts.map(shift => crewOf(records, shift.id));
    const ended = crews(data.shifts.filter(shift => phaseOf(shift, now) === "ended"));
    expect(ended.filter(crew => crew[0].assignment.status === "Scheduled")).toHaveLength(1);
    const docks = crews(data.shifts.filter(shift => shift.start === "06:00"));
    expect(docks.every(crew => crew.some(one => one.person.role === "Receiving"))).toBe(true);
    expect(Object.values(thingsToTry(records, dayOf(input.now), now))).not.toContain(undefined);
  }));

test("generating twice and removing leaves the real records as they were", () =>
  always({ ...request, ...options }, 10, async input => {
    const [person, shift] = [aPerson("Mai"), aShift(dayOf(input.now), "06:00-14:00")];
    const assignments = [anAssignment(shift, person)];
    const real = aDataset({ staff: [person], shifts: [shift], assignments });
    let records = createRecords(real);
    for (const crew of [input.crew, 12]) {
      const { data } = await generateSamples({ ...input, crew });
      records = applyChange(records, replaceSamples(records, data));
      expect(records.assignments.size).toBe(data.assignments.length + 1);
    }
    expect(toDataset(applyChange(records, removeSamples(records)))).toEqual(real);
  }));
