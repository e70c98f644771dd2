export const PATTERNS = ["weekdays", "roundTheClock", "fourOnFourOff"] as const;
export type Pattern = (typeof PATTERNS)[number];

export interface SampleOptions {
  /** How many people, leavers included. */
  readonly crew: number;
  /** How many weeks of shifts. The last is the current week, so the next is free for a copy. */
  readonly history: number;
  readonly pattern: Pattern;
}

export const CREW_CHOICES = [12, 45, 150] as const;
export const HISTORY_CHOICES = [
  { name: "twoWeeks", weeks: 2 },
  { name: "threeMonths", weeks: 13 },
  { name: "year", weeks: 52 },
] as const;
export const DEFAULT_OPTIONS: SampleOptions = { crew: 12, history: 2, pattern: "roundTheClock" };

const AREAS = ["dock", "packing", "stock"] as const;
export type Area = (typeof AREAS)[number];
export type Period = "morning" | "afternoon" | "day" | "night";

/** A shift that comes round on each working day. */
export interface Post {
  readonly period: Period;
  readonly area: Area;
  readonly start: string;
  readonly end: string;
}

const MORNING: Post = { period: "morning", area: "dock", start: "06:00", end: "14:00" };
const AFTERNOON: Post = { period: "afternoon", area: "packing", start: "14:00", end: "22:00" };

const POSTS: Record<Pattern, readonly Post[]> = {
  weekdays: [MORNING, AFTERNOON],
  roundTheClock: [
    MORNING,
    AFTERNOON,
    { period: "night", area: "stock", start: "22:00", end: "06:00" },
  ],
  fourOnFourOff: [
    { period: "day", area: "dock", start: "07:00", end: "19:00" },
    { period: "night", area: "packing", start: "19:00", end: "07:00" },
  ],
};

/** A larger crew works several areas side by side, so that a roll call stays a sensible length. */
function areasAtOnce(crew: number): number {
  if (crew < 30) return 1;
  return crew < 90 ? 2 : 3;
}

export function postsOf({ crew, pattern }: SampleOptions): readonly Post[] {
  const areas = AREAS.slice(0, areasAtOnce(crew));
  if (areas.length === 1) return POSTS[pattern];
  return POSTS[pattern].flatMap(post => areas.map(area => ({ ...post, area })));
}

export function workingDaysAWeek(pattern: Pattern): number {
  return pattern === "weekdays" ? 5 : 7;
}

export const COUNTED = [
  "staff",
  "shifts",
  "receipts",
  "checks",
  "packingOrders",
  "announcements",
] as const;
export type SampleCounts = Record<(typeof COUNTED)[number], number>;

/** Exactly what these options make, whatever the seed, clock and language. */
export function plannedCounts(options: SampleOptions): SampleCounts {
  const earlierWeeks = Math.max(0, options.history - DEFAULT_OPTIONS.history);
  const busyness = earlierWeeks * areasAtOnce(options.crew);
  return {
    staff: options.crew,
    shifts: options.history * workingDaysAWeek(options.pattern) * postsOf(options).length,
    receipts: 3 + busyness,
    checks: 2 + Math.floor(busyness / 2),
    packingOrders: 4 + busyness * 2,
    announcements: earlierWeeks > 0 ? 4 : 3,
  };
}
