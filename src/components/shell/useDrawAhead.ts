import type { BottomTabBarProps } from "expo-router/js-tabs";
import { startTransition, useEffect, useRef } from "react";
import { useStore } from "zustand";
import { recordsStore } from "@/store/records";

/** Late enough that someone who came to take a roll call has already tapped it. */
const DELAYS_MS = { staff: 1000, schedule: 2000 };

/** Draws the two busiest tabs unseen while Home is being read, so that they open at once. */
export function useDrawAhead(navigation: BottomTabBarProps["navigation"], current = ""): void {
  const drawn = useRef(new Set<string>());
  const isReady = useStore(recordsStore, state => state.status === "ready");
  useEffect(() => {
    drawn.current.add(current);
    if (current !== "index" || !isReady) return;
    const timers = Object.entries(DELAYS_MS).map(([name, delay]) =>
      setTimeout(() => {
        // Never during a roll call or a form, where it would delay a tap.
        if (drawn.current.has(name) || !navigation.isFocused()) return;
        drawn.current.add(name);
        startTransition(() => navigation.preload(name));
      }, delay)
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation, current, isReady]);
}
