import fc from "fast-check";
import { LANGUAGES } from "@/lib/records/model";
import { PATTERNS } from "@/lib/samples/plan";

/** A week's first and last minutes, both of Paris's clock changes with the days after, and year end. */
export const AWKWARD_CLOCKS = [
  "2027-03-01T00:05",
  "2027-03-07T23:55",
  "2027-03-28T03:00",
  "2027-03-29T00:05",
  "2027-10-30T21:00",
  "2027-10-31T02:30",
  "2027-11-01T00:05",
  "2027-12-31T23:59",
  "2028-01-01T00:00",
];

export const request = {
  seed: fc.integer(),
  language: fc.constantFrom(...LANGUAGES),
  now: fc.oneof(
    fc.constantFrom(...AWKWARD_CLOCKS).map(at => new Date(at)),
    fc.integer({ min: 0, max: 525_600 }).map(minute => new Date(2027, 0, 1, 0, minute))
  ),
};

export const options = {
  crew: fc.constantFrom(12, 45, 150),
  history: fc.constantFrom(2, 3),
  pattern: fc.constantFrom(...PATTERNS),
};

export const always = (input, numRuns, check) =>
  fc.assert(fc.asyncProperty(fc.record(input), check), { seed: 5, numRuns });
