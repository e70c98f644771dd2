import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { askYes } from "@/components/ui/ask";
import { IconButton } from "@/components/ui/IconButton";
import { goBack } from "@/hooks/navigation";
import { useTranslation } from "@/hooks/useTranslation";
import type { Change, Refusal } from "@/lib/records/change";
import type { Records } from "@/lib/records/records";
import { commit } from "@/store/commit";

interface Props {
  readonly name: string;
  /** Null for a record that is read-only. */
  readonly editPage: Href | null;
  readonly listPage: Href;
  readonly remove: (records: Records) => Change | Refusal;
}

/** Delete and Edit, for a record's header. */
export function RecordActions({ name, editPage, listPage, remove }: Props): ReactElement {
  const { t } = useTranslation();
  const onDelete = async (): Promise<void> => {
    const question = { title: t("operations.deleteQuestion", { name }) };
    if (!(await askYes(question, t("common.delete"), "danger"))) return;
    // Leaving first keeps "Nothing here" from flashing as the page slides away.
    goBack(listPage);
    await commit(remove, { undoLabel: t("operations.deleted", { name }) });
  };
  return (
    <>
      <IconButton icon="trash-2" label={t("common.delete")} onPress={onDelete} />
      {editPage && (
        <IconButton
          kind="filled"
          icon="edit-2"
          label={t("common.edit")}
          onPress={() => router.navigate(editPage)}
        />
      )}
    </>
  );
}
