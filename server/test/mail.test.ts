import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createMailer } from '../src/mail/mailer';
import { readSettings } from '../src/settings';
import { newCertificate } from './support/certificates';
import { startMailServer } from './support/mailServer';
import { startTestServer } from './support/testServer';

const email = 'ann@example.com';
const certificate = newCertificate();
afterAll(certificate.remove);

// NODE_EXTRA_CA_CERTS is read only when a process starts.
const trusting = (url) => `${url}?tls.ca=${encodeURIComponent(certificate.cert)}`;

const mailingThrough = async (smtpOptions, addressOf = trusting, environment = {}) => {
  const smtp = await startMailServer(certificate, smtpOptions);
  const server = await startTestServer({ environment: { SMTP_URL: addressOf(smtp.url), ...environment } });
  server.services.mailer = createMailer(server.services.settings);
  onTestFinished(() => Promise.all([server.stop(), smtp.stop()]));
  return {
    smtp,
    server,
    askForCode: () => server.call('POST', '/auth/code', { email }),
    verify: async (code) => (await server.call('POST', '/auth/verify', { email, code })).status,
  };
};

test.each([
  ['smtps', { secure: true }, {}, 'care@clinic.test'],
  ['STARTTLS', {}, { MAIL_FROM: 'Clinic <desk@clinic.test>' }, 'desk@clinic.test'],
])('a code goes over %s and signs in', async (_name, smtpOptions, environment, from) => {
  const { smtp, askForCode, verify } = await mailingThrough(smtpOptions, trusting, environment);
  await askForCode();
  expect(smtp.mails).toMatchObject([{ secure: true, to: email, from }]);
  expect(await verify(smtp.mails[0].code)).toBe(200);
});

const WITHOUT_TLS = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };

test.each([
  ['has no TLS', WITHOUT_TLS, trusting, 'ETLS'],
  ['has no TLS, whatever the address asks', WITHOUT_TLS, (url) => `${url}?ignoreTLS=true&requireTLS=false`, 'ETLS'],
  ['has an unknown certificate', { secure: true }, (url) => url, 'ESOCKET'],
  ['has an unknown certificate after STARTTLS', {}, (url) => url, 'ESOCKET'],
  ['never greets', { onConnect: () => undefined }, trusting, 'ETIMEDOUT'],
])('a mail server that %s gets no password and no code', async (_name, smtpOptions, addressOf, code) => {
  const { smtp, server, askForCode } = await mailingThrough(smtpOptions, addressOf);
  expect(await askForCode()).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('could not be sent') },
  });
  expect([smtp.logins, smtp.mails]).toEqual([0, []]);
  expect(server.logLines.find((line) => line.includes('mail could not be sent'))).toContain(code);
});

test('a mail server that is slow at every step is given up on before it has the mail', async () => {
  const slowly = (_address, _session, done) => setTimeout(done, 5000);
  const { smtp, askForCode } = await mailingThrough({ onMailFrom: slowly, onRcptTo: slowly });
  expect((await askForCode()).status).toBe(503);
  expect(smtp.mails).toEqual([]);
});

test('failed mail spoils no earlier code, uses up no tries, and logs no address', async () => {
  const { smtp, server, askForCode, verify } = await mailingThrough({});
  await askForCode();
  smtp.isDown = true;
  for (let count = 0; count < 12; count++) expect((await askForCode()).status).toBe(503);
  expect(await verify(smtp.mails[0].code)).toBe(200);
  smtp.isDown = false;
  expect((await askForCode()).status).toBe(200);
  expect(server.logLines.join()).not.toContain(email);
});

test.each([
  [{ SMTP_URL: 'mail.clinic.test:587' }, 'SMTP_URL: Use smtps://'],
  [{ SMTP_URL: 'smtps://care:pa/ss@mail.clinic.test' }, 'Percent-encode'],
  [{ MAIL_FROM: 'The Clinic' }, 'MAIL_FROM: Use an e-mail address'],
])('%j is refused at start', (environment, message) => {
  expect(() => createMailer(readSettings(environment))).toThrow(message);
});
