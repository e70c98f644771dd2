import { useShiftWording } from "@/hooks/useShiftWording";
import { type Placement, placePerson } from "@/lib/schedule/assignments";
import { commit } from "@/store/commit";
import { showError } from "@/store/toast";

/** Puts someone on a shift, or says why not. Resolves to whether it was saved. */
export function usePlacement(): (placement: Placement, undoLabel: string) => Promise<boolean> {
  const wording = useShiftWording();
  return async (placement, undoLabel) => {
    const { saved, refusal } = await commit(
      (records, context) => placePerson(records, placement, context),
      { undoLabel }
    );
    if (refusal) showError(wording.refusal(refusal));
    return saved;
  };
}
