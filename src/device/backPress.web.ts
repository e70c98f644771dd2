/** In a browser, Escape does what Android's back button does. */
export function onBackPress(handle: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === "Escape") handle();
  };
  // Capturing, because a text field stops its key presses from bubbling.
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}
