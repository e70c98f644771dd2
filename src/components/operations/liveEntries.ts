import { createStore, type StoreApi } from "zustand";
import type { Change, Refusal } from "@/lib/records/change";
import type { Records } from "@/lib/records/records";
import { problem } from "@/lib/text/problem";
import { commit } from "@/store/commit";
import { inTurn } from "@/store/queue";

/** What a text means. Without a quantity, the one from before the entry is put back. */
export interface Meaning {
  readonly quantity?: number | null;
  readonly problem?: string;
  /** Shown in place of what was typed. */
  readonly text?: string;
}

interface Entry {
  readonly text: string;
  /** What the text means, unless it is refused or could not be saved. */
  readonly quantity?: number | null;
  readonly problem?: string;
  /** Filled in when the entry's first key has its turn, after any writes still waiting. */
  readonly before: { quantity?: number | null };
  readonly ended?: boolean;
}

interface EntryRules {
  readonly stored: (records: Records, itemId: string) => number | null;
  readonly save: (records: Records, itemId: string, quantity: number | null) => Change | Refusal;
}

export interface LiveEntries {
  readonly store: StoreApi<Record<string, Entry | undefined>>;
  type(itemId: string, text: string, meaning: Meaning): Promise<void>;
  /** The next key starts a new entry. */
  end(itemId: string): void;
  /** Shows the stored quantity again once it is saved. A refused entry stays, with its reason. */
  leave(itemId: string): Promise<void>;
  forget(itemId: string): void;
  refusedItems(): string[];
}

/** Typing on and rubbing out continue an entry. Replacing the text starts another. */
function continues(entry: Entry, text: string): boolean {
  if (entry.problem) return true;
  return !entry.ended && (text.startsWith(entry.text) || entry.text.startsWith(text));
}

/**
 * Quantities that are saved key by key. "1.5" passes through "1", so each entry remembers what it
 * replaced. They are kept outside the rows, which come and go as the list scrolls.
 */
export function createLiveEntries({ stored, save }: EntryRules): LiveEntries {
  const store = createStore<Record<string, Entry | undefined>>(() => ({}));
  const get = (itemId: string): Entry | undefined => store.getState()[itemId];
  const set = (itemId: string, entry?: Entry): void => store.setState({ [itemId]: entry });

  function end(itemId: string): void {
    const entry = get(itemId);
    if (entry) set(itemId, { ...entry, ended: true });
  }

  return {
    store,
    end,
    forget: itemId => set(itemId),
    refusedItems: () => Object.keys(store.getState()).filter(itemId => get(itemId)?.problem),

    async type(itemId, typed, meaning) {
      const previous = get(itemId);
      const before = previous && continues(previous, typed) ? previous.before : {};
      const text = meaning.text ?? typed;
      set(itemId, { ...meaning, text, before });
      const { saved } = await commit(records => {
        if (before.quantity === undefined) before.quantity = stored(records, itemId);
        return save(
          records,
          itemId,
          meaning.quantity === undefined ? before.quantity : meaning.quantity
        );
      });
      if (!saved && get(itemId)?.text === text)
        set(itemId, { text, before, problem: problem("operations.entryNotSaved") });
    },

    async leave(itemId) {
      end(itemId);
      await inTurn(() => Promise.resolve());
      const entry = get(itemId);
      if (entry?.ended && !entry.problem) set(itemId);
    },
  };
}
