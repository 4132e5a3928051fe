/** The page comes from the server whenever that answers, so a reload brings the new version. */
export const reloadApp: (() => void) | undefined = () => window.location.reload();
