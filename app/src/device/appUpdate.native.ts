/** A phone gets a new version only from its store. */
export const reloadApp: (() => void) | undefined = undefined;

export const reloadIfReachable: (() => Promise<void>) | undefined = undefined;

export const canLoadCode = (): boolean => true;
