import { button, openSettings } from './controls';

/** Gives the page a built-in authenticator that says yes by itself. */
export const attachAuthenticator = async (page) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  const { authenticatorId } = await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    credentials: async () => (await browser.send('WebAuthn.getCredentials', { authenticatorId })).credentials,
    /** To the page, a failed fingerprint and a closed prompt are the same refusal. */
    setAgrees: (isUserVerified) => browser.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
};

export const openPasskeys = async (page) => {
  await openSettings(page);
  await page.getByRole('button', { name: /^Passkeys/ }).click();
};

export const addPasskey = async (page) => {
  await openPasskeys(page);
  await button(page, 'Add a passkey').click();
  await page.getByText('Not used yet').waitFor();
};

export const signOutFromPasskeys = async (page) => {
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out now').click();
};
