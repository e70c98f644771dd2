let claim: Promise<void> | undefined;

/** Two tabs would write over each other, so one holds a lock until it closes. */
export function claimSoleAccess(onWait: () => void): Promise<void> {
  // Browsers offer locks only on https and localhost.
  if (!("locks" in navigator)) return Promise.resolve();
  return (claim ??= new Promise(granted => {
    const hold = (): Promise<never> => {
      granted();
      // Without this, the browser may evict the records when the disk runs low.
      void navigator.storage.persist();
      return new Promise(() => undefined);
    };
    void navigator.locks.request("records", { ifAvailable: true }, lock => {
      if (lock) return hold();
      onWait();
      return navigator.locks.request("records", hold);
    });
  }));
}
