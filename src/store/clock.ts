import { AppState } from "react-native";
import { create } from "zustand";
import { type Day, dayOf } from "@/lib/time/days";
import { type WallMinute, wallMinute } from "@/lib/time/span";

interface Clock {
  readonly today: Day;
  readonly now: WallMinute;
}

function readClock(): Clock {
  const moment = new Date();
  return { today: dayOf(moment), now: wallMinute(moment) };
}

export const clockStore = create<Clock>(readClock);

/** Follows each minute, and a return from the background, until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    clockStore.setState(readClock());
    timer = setTimeout(tick, 60_000 - (Date.now() % 60_000));
  };
  tick();
  const subscription = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
