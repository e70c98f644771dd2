import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Field } from "@/components/ui/Field";
import { Input } from "@/components/ui/Input";
import { Notice } from "@/components/ui/Notice";
import { useFormat, useSettings } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { lastBackupText } from "./wording";

/** The same in every language. */
const WORD = "DELETE";

export function DeleteAllDialog({
  onAnswer,
}: {
  readonly onAnswer: (confirmed: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSettings();
  const [typed, setTyped] = useState("");
  // A Japanese keyboard types full-width letters, and a suggestion adds a space.
  const confirmed = typed.normalize("NFKC").trim() === WORD;
  const prompt = t("deleteAll.prompt", { word: WORD });
  return (
    <Dialog
      title={t("deleteAll.question")}
      body={t("deleteAll.body")}
      buttons={
        <>
          <Button
            kind="danger"
            label={t("common.delete")}
            disabled={!confirmed}
            onPress={() => onAnswer(true)}
          />
          <Button kind="secondary" label={t("common.cancel")} onPress={() => onAnswer(false)} />
        </>
      }
    >
      <Notice
        tone={settings.lastBackupAt ? "neutral" : "caution"}
        text={lastBackupText(settings, t, format)}
      />
      <Field label={prompt}>
        <Input
          label={prompt}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Field>
    </Dialog>
  );
}
