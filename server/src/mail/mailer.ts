import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { randomToken } from '../secret';
import { parseEnvironment, type Settings } from '../settings';
import { smtpMailer } from './smtpMailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

const mailSettingsSchema = z.object({
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error:
        'Use smtps://USER:PASSWORD@HOST, or smtp:// for STARTTLS. Percent-encode signs such as / # ? in the password',
    })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Use an e-mail address, such as Clinic <care@example.org>').optional(),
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

/** Most mail servers send only for the account that signs in, or for their own domain. */
const defaultSender = (smtpUrl: string | undefined, publicUrl: string | undefined): string => {
  const account = smtpUrl && unescape(new URL(smtpUrl).username);
  const host = publicUrl ? new URL(publicUrl).hostname : 'localhost';
  return `Patient Protocol <${account?.includes('@') ? account : `no-reply@${host}`}>`;
};

export const createMailer = ({ environment, dataDir, publicUrl, isLocal }: Settings): Mailer => {
  const { SMTP_URL, MAIL_FROM = defaultSender(SMTP_URL, publicUrl) } = parseEnvironment(
    mailSettingsSchema,
    environment,
  );
  if (SMTP_URL) {
    return smtpMailer(SMTP_URL, MAIL_FROM);
  }
  return isLocal
    ? localMailer(join(dataDir, 'mail'), MAIL_FROM)
    : (): Promise<void> => Promise.reject(new Error('SMTP_URL is not set'));
};
