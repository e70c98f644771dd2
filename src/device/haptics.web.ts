/** Browsers have only a coarse vibration, which is worse than none. */
export function buzz(): void {}
