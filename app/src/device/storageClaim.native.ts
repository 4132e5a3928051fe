/** A phone runs one copy of the app, so its storage is never in use elsewhere. */
export const claimStorage = (_onBusy: () => void): Promise<void> => Promise.resolve();
