/** The server serves the browser build itself. */
export const serverUrl: string = window.location.origin;
