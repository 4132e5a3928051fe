import { spawn } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { newCertificate } from '../server/test/support/certificates';
import { freePort } from '../server/test/support/freePort';
import { startMailServer } from '../server/test/support/mailServer';
import { button, field } from './steps/controls';
import { addPasskey, attachAuthenticator, signOutFromPasskeys } from './steps/passkeys';
import { test as base, expect, signIn, VISIBLE_REQUESTS } from './support/fixtures';

const BUNDLE = fileURLToPath(new URL('../dist/patient-protocol.mjs', import.meta.url));

const test = base.extend({
  certificate: [
    async ({ browserName: _browserName }, provide) => {
      const certificate = newCertificate();
      await provide(certificate);
      certificate.remove();
    },
    { scope: 'worker' },
  ],
  // The browser trusts this one key, and checks certificates otherwise as usual.
  launchOptions: [
    ({ launchOptions, certificate }, provide) => {
      const key = new X509Certificate(certificate.cert).publicKey.export({ type: 'spki', format: 'der' });
      const pin = createHash('sha256').update(key).digest('base64');
      return provide({ ...launchOptions, args: [`--ignore-certificate-errors-spki-list=${pin}`] });
    },
    { scope: 'worker' },
  ],
  smtp: async ({ certificate }, provide) => {
    const smtp = await startMailServer(certificate);
    await provide(smtp);
    await smtp.stop();
  },
  /** The built command, set up as a clinic would set it up. */
  clinic: async ({ certificate, smtp }, provide) => {
    const PORT = await freePort();
    const env = {
      ...certificate.environment,
      PORT,
      SIGN_UP: 'open',
      PUBLIC_URL: `https://localhost:${PORT}`,
      DATA_DIR: test.info().outputPath('data'),
      SMTP_URL: smtp.url,
      NODE_EXTRA_CA_CERTS: certificate.environment.TLS_CERT,
    };
    const child = spawn(process.execPath, [BUNDLE, 'serve'], { env, stdio: ['ignore', 'pipe', 'ignore'] });
    const exited = once(child, 'exit');
    await Promise.race([once(child.stdout, 'data'), exited]);
    await provide({ url: env.PUBLIC_URL, codeFor: (email) => smtp.mails.findLast(({ to }) => to === email).code });
    child.kill();
    await exited;
  },
});

test.use(VISIBLE_REQUESTS);

test('sign-in works over real TLS, by a code that went over TLS and then by a passkey', async ({
  page,
  clinic,
  smtp,
}) => {
  await attachAuthenticator(page);
  const email = await signIn(page, clinic);
  expect(smtp.mails).toMatchObject([{ secure: true, to: email }]);
  await addPasskey(page);
  await signOutFromPasskeys(page);
  const verified = page.waitForResponse('**/auth/passkey/verify');
  await button(page, 'Use a passkey').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(await (await verified).securityDetails()).toMatchObject({ protocol: 'TLS 1.3' });
});

test('when mail fails the patient is told, keeps the address, and gets in once it works', async ({
  page,
  clinic,
  smtp,
}) => {
  smtp.isDown = true;
  await page.goto(clinic.url);
  await field(page, 'E-mail').fill('ann@example.com');
  await button(page, 'Send code').click();
  await expect(page.getByText(/^The code could not be sent/)).toBeVisible();
  smtp.isDown = false;
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  // As copied from the mail's subject.
  await field(page, 'Code').fill(`${clinic.codeFor('ann@example.com')} is your sign-in code`);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
