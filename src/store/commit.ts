import { newId } from "@/device/ids";
import { i18n } from "@/i18n/setup";
import {
  applyChange,
  type Change,
  GONE,
  invertChange,
  isRefusal,
  type Refusal,
  type RuleContext,
  sizeOf,
  touches,
} from "@/lib/records/change";
import type { Records } from "@/lib/records/records";
import type { OnProgress } from "@/storage/repository";
import { sweepPhotos } from "./photoSweep";
import { inTurn, repository } from "./queue";
import { recordsStore, type Undoable } from "./records";
import { giveWayToTap, openTables } from "./tables";
import { showError, showToast, withdrawUndoToast } from "./toast";

export interface CommitOptions {
  /** Makes the change undoable, and says what was done in a toast that offers Undo. */
  readonly undoLabel?: string | ((change: Change) => string);
  /** Writes the photos that the change names. They are swept again if it fails. */
  readonly writePhotos?: () => Promise<void>;
  readonly onProgress?: OnProgress;
  /** Abandons a long write, with nothing changed and no error shown, until its last part is in. */
  readonly signal?: AbortSignal;
}

/** Unsaved with no refusal means that the write was cancelled, or failed and a toast has said so. */
export type Outcome<R> =
  | { readonly saved: true; readonly refusal?: undefined }
  | { readonly saved: false; readonly refusal?: R };

/** Past this many records, new tables are quicker than updating the indexes of the old ones. */
const REBUILD_OVER = 5000;

async function publish(change: Change, undoLabel: CommitOptions["undoLabel"]): Promise<void> {
  const { records } = recordsStore.getState();
  const label = typeof undoLabel === "function" ? undoLabel(change) : undoLabel;
  const undoable = label ? { label, inverse: invertChange(records, change) } : null;
  const next =
    sizeOf(change) > REBUILD_OVER
      ? await openTables(repository.stored().data)
      : applyChange(records, change);
  recordsStore.setState({ records: next, undoable });
  if (undoable) showToast(undoable.label, { onUndo: () => void undo(undoable) });
  else withdrawUndoToast();
}

/**
 * The one way records change. The rule runs in turn, on the data as it is by then, and the
 * screens see its change only once it is stored.
 */
export function commit<R extends Refusal = never>(
  rule: (records: Records, context: RuleContext) => Change | R,
  { undoLabel, writePhotos, onProgress, signal }: CommitOptions = {}
): Promise<Outcome<R>> {
  giveWayToTap();
  return inTurn(async () => {
    const { records, undoable } = recordsStore.getState();
    const change = rule(records, { now: new Date(), newId });
    if (isRefusal(change)) {
      if (change.refused === GONE.refused) showError(i18n.t("errors.gone"));
      return { saved: false, refusal: change };
    }
    if (sizeOf(change) === 0) return { saved: true };
    try {
      await writePhotos?.();
      await repository.save(change, records, done => {
        if (signal?.aborted) throw new Error("Cancelled");
        onProgress?.(done);
      });
    } catch {
      if (!signal?.aborted) showError(i18n.t("errors.saveFailed"));
      if (writePhotos) await sweepPhotos();
      return { saved: false };
    }
    await publish(change, undoLabel);
    if (touches(change, "staff") || touches(undoable?.inverse ?? {}, "staff"))
      void inTurn(sweepPhotos);
    return { saved: true };
  });
}

export async function undo(undoable: Undoable): Promise<void> {
  const { saved, refusal } = await commit(() =>
    recordsStore.getState().undoable === undoable ? undoable.inverse : { refused: "superseded" }
  );
  if (saved) showToast(i18n.t("common.undone"));
  if (refusal) showError(i18n.t("errors.cannotUndo"));
}
