import { i18n } from "@/i18n/setup";
import { present } from "@/store/overlays";
import { Button, type ButtonKind } from "./Button";
import type { Option } from "./ChipGroup";
import { Dialog } from "./Dialog";

interface Question {
  readonly title: string;
  readonly body?: string;
  readonly cancelLabel?: string;
}

type Choice<T> = Option<T> & { readonly kind?: ButtonKind };

/** Resolves to the choice that was tapped, or undefined for Cancel. */
export function ask<const T>(
  { title, body, cancelLabel }: Question,
  choices: readonly Choice<T>[]
): Promise<T | undefined> {
  return present<T>(close => (
    <Dialog
      title={title}
      body={body}
      buttons={
        <>
          {choices.map(({ label, kind, value }) => (
            <Button key={label} label={label} kind={kind} onPress={() => close(value)} />
          ))}
          <Button
            kind="secondary"
            label={cancelLabel ?? i18n.t("common.cancel")}
            onPress={() => close()}
          />
        </>
      }
    />
  ));
}

export async function askYes(
  question: Question,
  label: string,
  kind: ButtonKind = "primary"
): Promise<boolean> {
  return (await ask(question, [{ label, kind, value: true }])) ?? false;
}

/** A message with nothing to decide. */
export async function tell(title: string, body?: string): Promise<void> {
  await ask({ title, body, cancelLabel: i18n.t("common.close") }, []);
}
