import { setTimeout as wait } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import type { SendMailOptions } from 'nodemailer';

// The app gives up after 10 s, and would then blame the patient's connection.
const PATIENCE_MS = 8000;

const giveUp = async (signal: AbortSignal): Promise<never> => {
  await wait(PATIENCE_MS, undefined, { signal });
  throw Object.assign(new Error('The mail server was too slow'), { code: 'ETIMEDOUT' });
};

export const smtpMailer = (address: string, from: string): ((mail: SendMailOptions) => Promise<void>) => {
  const url = new URL(address);
  // Without this, a server that offers no STARTTLS would be sent the password and the code in the clear.
  url.searchParams.set('requireTLS', 'true');
  // These free the connection. Each covers one step only, so the whole has a limit of its own.
  for (const limit of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(limit, String(PATIENCE_MS));
  }
  const transport = createTransport(url.href, { from });
  return async (mail) => {
    const settled = new AbortController();
    await Promise.race([transport.sendMail(mail), giveUp(settled.signal)]).finally(() => settled.abort());
  };
};
