import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { warnBeforeUnload } from "@/device/unload";
import { useTranslation } from "@/hooks/useTranslation";
import { askYes } from "./ask";

/** Asks before a changed form is left. Returns a function that leaves without asking. */
export function useLeaveGuard(changed: boolean): (leave: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    const question = {
      title: t("leave.title"),
      body: t("leave.body"),
      cancelLabel: t("leave.stay"),
    };
    if (released.current || (await askYes(question, t("leave.discard"), "danger"))) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => (changed ? warnBeforeUnload() : undefined), [changed]);
  return leave => {
    if (released.current) return;
    released.current = true;
    leave();
  };
}
