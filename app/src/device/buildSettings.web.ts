/** The server serves the browser build itself. */
export const serverUrl: string = window.location.origin;

/** Crash reports come from phones only. */
export const sentryDsn: string | undefined = undefined;
