import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { toDataset } from "@/lib/records/records";
import { createRepository } from "@/storage/repository";
import { overlayStore } from "@/store/overlays";
import { currentRecords, recordsStore } from "@/store/records";
import { dismissToast } from "@/store/toast";
import { aDataset, someSettings } from "./builders";
import { phoneStorage } from "./phoneStorage";

export { screen, within } from "expo-router/testing-library";

/** Lets queued writes, lazy imports and short timers finish. */
export async function settle(ms = 50) {
  for (let round = 0; round < 3; round += 1) await act(() => jest.advanceTimersByTimeAsync(ms));
}

/**
 * Starts the whole app at a wall-clock time. `data` is stored first; without it, the app finds
 * whatever the test has saved so far, as after a restart.
 */
export async function launch({ data, settings, url = "/", at = "2027-03-01T07:00" } = {}) {
  if (data || settings) {
    jest.useRealTimers();
    const repository = createRepository(phoneStorage);
    await repository.open();
    await repository.replaceAll(aDataset(data), someSettings(settings));
  }
  phoneStorage.cache.clear();
  recordsStore.setState(recordsStore.getInitialState());
  overlayStore.setState({ overlays: [] });
  dismissToast();
  jest.useFakeTimers({ now: new Date(at) });
  renderRouter("./app", { initialUrl: url });
  jest.setSystemTime(new Date(at));
  await settle();
}

export async function relaunch(options) {
  screen.unmount();
  await launch(options);
}

/** Taps the control with this name, or the element itself. */
export async function tap(name, role = /button|radio|tab|checkbox|switch/) {
  const isName = typeof name === "string" || name instanceof RegExp;
  fireEvent.press(isName ? screen.getByRole(role, { name }) : name);
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export const shownData = () => toDataset(currentRecords());

/** What a restart would find. */
export const storedData = async () => (await createRepository(phoneStorage.restart()).open()).data;
