/** Resolves once this is the only copy of the app with the data open. A phone runs just one. */
export const claimSoleAccess: (onWait: () => void) => Promise<void> = () => Promise.resolve();
