import { MINUTE_MS } from '@protocol/core/calendar';
import { requestCode } from '../../api/signIn';
import { api, queries, replica, session } from '../../store';

export const RESEND_AFTER_MS = 30_000;
const CODE_LIFE_MS = 10 * MINUTE_MS;

export interface SentCode {
  email: string;
  sentAt: number;
}

const isWithin = (sentAt: number, span: number): boolean => Date.now() >= sentAt && Date.now() - sentAt < span;

/** The last code that was sent, if it may still work. */
export const liveCodeOf = (sent: readonly [string, number][] | undefined): SentCode | undefined => {
  const [email, sentAt = 0] = sent?.at(-1) ?? [];
  return email && isWithin(sentAt, CODE_LIFE_MS) ? { email, sentAt } : undefined;
};

/** Sends a code, unless one went to this address in the last 30 s. */
export const sendCode = async (email: string): Promise<SentCode> => {
  const earlier = new Map(await replica.read(queries.codesSent)).get(email) ?? 0;
  const isRecent = isWithin(earlier, RESEND_AFTER_MS);
  if (!isRecent) await requestCode(api, email);
  const sentAt = isRecent ? earlier : Date.now();
  // A full device can still sign in.
  await session.noteCodeSent(email, sentAt).catch(() => undefined);
  return { email, sentAt };
};
