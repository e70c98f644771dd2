import type { AnnouncementType } from "@/lib/records/model";
import type { Area, Period } from "@/lib/samples/plan";

/** One language's invented people, firms and notices. */
export interface Words {
  /** Twelve given names each and 24 family names, set apart by commas. */
  readonly women: string;
  readonly men: string;
  readonly families: string;
  readonly fullName: (given: string, family: string, isWoman: boolean) => string;
  /** A woman's. */
  readonly longName: string;
  readonly periods: Record<Period, string>;
  readonly areas: Record<Area, string>;
  readonly shiftLabel: (period: string, area: string) => string;
  readonly shiftNotes: Record<Area, string>;
  /** In the order of the catalogue's SKUs. */
  readonly products: readonly string[];
  readonly suppliers: readonly string[];
  readonly receiptNote: string;
  readonly zones: readonly string[];
  readonly destinations: readonly string[];
  readonly notices: Record<AnnouncementType, readonly [title: string, body: string]>;
}
