import { type Href, router } from "expo-router";

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing beneath it. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Closes every screen above the tabs and shows one of them. */
export function goToTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
