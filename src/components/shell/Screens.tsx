import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider, usePathname } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTheme } from "@/hooks/useTheme";
import { type InterruptedForm, recoverForm } from "@/store/interruptedForm";
import { dismissOverlays } from "@/store/overlays";
import { giveWayToTap } from "@/store/tables";
import { AfterHistory } from "./AfterHistory";
import { COVERED, PRESENTATION } from "./covered";

const FORM_ROUTE = /\/(new|edit)$/;
const WAIT_BY_THEMSELVES = ["(tabs)", "shift/[id]/index"];

export function Screens(): ReactElement {
  const { scheme, canvas } = useTheme();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const pathname = usePathname();
  // A link or the browser's back button can change the screen under an open sheet.
  useEffect(() => dismissOverlays, [pathname]);
  useEffect(giveWayToTap, [pathname]);
  useEffect(() => {
    const reopen = (form?: InterruptedForm): void => {
      if (form) router.navigate(form.draft.id ? `/staff/${form.draft.id}/edit` : "/staff/new");
    };
    recoverForm().then(reopen, () => undefined);
  }, []);
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: canvas } }}>
      <Stack
        screenLayout={({ route, children }) =>
          WAIT_BY_THEMSELVES.includes(route.name) ? (
            children
          ) : (
            <AfterHistory>{children}</AfterHistory>
          )
        }
        screenOptions={({ route, navigation }) => ({
          headerShown: false,
          presentation: PRESENTATION,
          contentStyle: navigation.isFocused() ? undefined : COVERED,
          // Forms rise like a modal without being one, so that sheets and toasts can cover them.
          animation: FORM_ROUTE.test(route.name) ? "slide_from_bottom" : "default",
        })}
      />
    </ThemeProvider>
  );
}
