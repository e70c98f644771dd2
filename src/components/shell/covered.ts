import { Platform, type ViewStyle } from "react-native";

const inBrowser = Platform.OS === "web";

/** A browser would go on painting a covered screen, and let the keyboard reach its controls. */
export const COVERED = inBrowser ? ({ contentVisibility: "hidden" } as ViewStyle) : undefined;

/**
 * In a browser, any other presentation takes the screens beneath out of the layout. Their lists
 * then measure each row as 0 high, and draw every one.
 */
export const PRESENTATION = inBrowser ? "transparentModal" : "card";
