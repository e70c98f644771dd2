import type { ReactElement } from "react";
import { Linking } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import type { Staff } from "@/lib/records/model";
import { showError, showToast } from "@/store/toast";

export function CallButton({ person }: { readonly person: Staff }): ReactElement | null {
  const { t } = useTranslation();
  const { name, phone, isSample } = person;
  if (!phone) return null;
  const call = (): unknown =>
    isSample
      ? showToast(t("staff.sampleNotDialled"), { tone: "neutral" })
      : Linking.openURL(`tel:${phone.replace(/[ -]/g, "")}`).catch(() =>
          showError(t("staff.cannotCall", { phone }))
        );
  return <IconButton icon="phone" label={t("staff.call", { name })} onPress={call} />;
}
