import type { Day } from "@/lib/time/days";
import { type Phase, phaseOf, type ShiftTimes, type WallMinute } from "@/lib/time/span";
import { clockStore } from "@/store/clock";
import { useStore } from "zustand";

export function useToday(): Day {
  return useStore(clockStore, clock => clock.today);
}

export function useNow(): WallMinute {
  return useStore(clockStore, clock => clock.now);
}

export function usePhase(timing: ShiftTimes): Phase {
  return useStore(clockStore, clock => phaseOf(timing, clock.now));
}
