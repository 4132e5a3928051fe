/** Shows a provider's consent page, and gives the address that it sent the patient back to. */
export type AskConsent = (
  fetchPageUrl: (returnTo: 'app' | 'web') => Promise<string>,
) => Promise<{ returnedUrl: string } | 'closed' | 'blocked'>;
