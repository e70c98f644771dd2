/** Asks before the app is closed, until the returned function is called. A phone cannot ask. */
export function warnBeforeUnload(): (() => void) | undefined {
  return undefined;
}
