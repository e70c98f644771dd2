import type { ReactElement } from "react";
import { useCramped } from "@/hooks/useCramped";
import { useTranslation } from "@/hooks/useTranslation";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface Props {
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  return (
    <Input
      label={label}
      placeholder={cramped ? t("common.search") : label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            kind="plain"
            icon="x"
            label={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
