import { type Href, router } from "expo-router";
import { useState } from "react";
import { useLeaveGuard } from "@/components/ui/useLeaveGuard";
import { newId } from "@/device/ids";
import { goBack } from "@/hooks/navigation";
import { useTranslation } from "@/hooks/useTranslation";
import type { FormTarget } from "@/lib/operations/drafts";
import type { Change, Refusal, RuleContext } from "@/lib/records/change";
import type { Records } from "@/lib/records/records";
import { commit } from "@/store/commit";

export interface SaveOptions<Draft, R> {
  /** Of the record being edited. */
  readonly savedId: string | undefined;
  readonly rule: (records: Records, draft: Draft & FormTarget, context: RuleContext) => Change | R;
  readonly pageOf: (id: string) => Href;
}

/** Guards a form against being left, and gives its Save: on to the record's page, or a refusal. */
export function useFormSave<Draft, R extends Refusal>(
  changed: boolean,
  { savedId, rule, pageOf }: SaveOptions<Draft, R>
): (draft: Draft) => Promise<R | undefined> {
  const { t } = useTranslation();
  const [id] = useState(() => savedId ?? newId());
  const leave = useLeaveGuard(changed);
  const isNew = savedId === undefined;
  const undoLabel = ({ remove = {} }: Change): string =>
    Object.values(remove).some(ids => ids.length > 0) ? t("operations.savedWithoutItems") : "";
  return async draft => {
    const { saved, refusal } = await commit(
      (records, context) => rule(records, { ...draft, id, isNew }, context),
      { undoLabel }
    );
    if (saved) leave(() => (isNew ? router.replace(pageOf(id)) : goBack(pageOf(id))));
    return refusal;
  };
}
