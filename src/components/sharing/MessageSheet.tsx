import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useTranslation } from "@/hooks/useTranslation";
import type { Wording } from "@/lib/sharing/wording";
import { LanguageRow } from "./LanguageRow";
import { useWording } from "./useWording";

interface Props {
  readonly title: string;
  readonly write: (wording: Wording) => string;
  readonly onShare: (message: string) => void;
}

/** Shows a message as its reader will get it, in the language chosen for them. */
export function MessageSheet({ title, write, onShare }: Props): ReactElement {
  const { t } = useTranslation();
  const message = write(useWording());
  return (
    <Sheet
      title={title}
      toolbar={<LanguageRow />}
      footer={<Button icon="share-2" label={t("common.share")} onPress={() => onShare(message)} />}
    >
      <Card compact>
        <Text variant="detail">{message}</Text>
      </Card>
    </Sheet>
  );
}
