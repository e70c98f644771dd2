import type { LiveEntries } from "@/components/operations/liveEntries";
import { askYes } from "@/components/ui/ask";
import { i18n } from "@/i18n/setup";
import { closeCheck } from "@/lib/operations/checks";
import { commit } from "@/store/commit";

/** Asks first if items are uncounted. Resolves to the item whose refused entry stands in the way. */
export async function closeWithQuestion(
  id: string,
  entries: LiveEntries,
  evenIfUncounted = false
): Promise<string | undefined> {
  const { refusal } = await commit(
    (records, context) => {
      // Asked in turn, because a count that is still being written may yet fail.
      const itemId = entries.refusedItems().find(one => records.checkItems.get(one));
      return itemId
        ? ({ refused: "entry", itemId } as const)
        : closeCheck(records, { id, evenIfUncounted }, context);
    },
    { undoLabel: i18n.t("inventory.closed") }
  );
  if (refusal?.refused === "entry") return refusal.itemId;
  if (refusal?.refused !== "uncounted") return undefined;
  const question = {
    title: i18n.t("inventory.closeQuestion", { count: refusal.count }),
    body: i18n.t("inventory.closeWarning"),
    cancelLabel: i18n.t("inventory.keepCounting"),
  };
  return (await askYes(question, i18n.t("inventory.closeAnyway")))
    ? closeWithQuestion(id, entries, true)
    : undefined;
}
