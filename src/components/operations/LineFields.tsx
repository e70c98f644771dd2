import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { FormInput } from "@/components/ui/FormInput";
import { IconButton } from "@/components/ui/IconButton";
import { View } from "@/components/ui/primitives";
import { HStack, VStack } from "@/components/ui/Stack";
import { useCramped } from "@/hooks/useCramped";
import { useTranslation } from "@/hooks/useTranslation";
import type { TypedLine } from "@/lib/operations/drafts";
import { space } from "@/theme";
import { QUANTITY_KEYPAD } from "./QuantityField";

export interface TypedLines {
  lines: TypedLine[];
}

interface Props {
  readonly control: Control<TypedLines>;
  readonly index: number;
  readonly quantityLabel: string;
  readonly onRemove: (index: number) => void;
}

export function LineFields({ control, index, quantityLabel, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const place = index + 1;
  const input = (part: "sku" | "name" | "quantity", label: string) =>
    ({
      control,
      name: `lines.${index}.${part}`,
      label,
      "aria-label": t("operations.fieldOfItem", { field: label, place }),
    }) as const;
  const sku = (
    <FormInput
      {...input("sku", t("operations.sku"))}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
  const quantity = <FormInput {...input("quantity", quantityLabel)} {...QUANTITY_KEYPAD} />;
  return (
    <Card compact>
      {cramped ? (
        <>
          {sku}
          {quantity}
        </>
      ) : (
        <HStack top>
          <View style={styles.sku}>{sku}</View>
          <View style={styles.quantity}>{quantity}</View>
        </HStack>
      )}
      <View style={styles.last}>
        <VStack grow>
          <FormInput {...input("name", t("operations.productName"))} />
        </VStack>
        <IconButton
          kind="plain"
          icon="trash-2"
          label={t("operations.removeItem", { place })}
          onPress={() => onRemove(index)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sku: { flex: 3 },
  quantity: { flex: 2 },
  last: { flexDirection: "row", alignItems: "flex-end", gap: space.xs },
});
