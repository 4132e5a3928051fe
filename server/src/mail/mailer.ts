import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { randomToken } from '../secret';
import { parseEnvironment, type Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Patient Protocol <no-reply@localhost>'),
});

const localMailer = (folder: string, from: string): Mailer => {
  const transport = createTransport({ streamTransport: true, buffer: true, newline: 'unix' }, { from });
  return async (mail) => {
    const { message } = await transport.sendMail(mail);
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, `${Date.now()}-${randomToken(4)}.eml`), message as Buffer);
    process.stdout.write(`\nMail to ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n`);
  };
};

export const createMailer = ({ environment, dataDir, isLocal }: Settings): Mailer => {
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(mailSettingsSchema, environment);
  if (SMTP_URL) {
    // Without this, a server that offers no STARTTLS would be sent the code in the clear.
    const url = new URL(SMTP_URL);
    url.searchParams.set('requireTLS', 'true');
    const transport = createTransport(url.href, { from: MAIL_FROM });
    return async (mail) => void (await transport.sendMail(mail));
  }
  return isLocal
    ? localMailer(join(dataDir, 'mail'), MAIL_FROM)
    : (): Promise<void> => Promise.reject(new Error('SMTP_URL is not set'));
};
