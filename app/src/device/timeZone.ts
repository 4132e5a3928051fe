/** The zone that this device is set to, which is not always the account's. */
export const deviceTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
