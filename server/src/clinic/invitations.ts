import { counted } from '@protocol/core/office';
import { HttpError } from '../http/httpError';
import type { BackOffice } from './backOffice';

// It names nobody and nothing about health, since the address may be mistyped.
const invitationText = (appUrl: string): string =>
  [
    'Your clinic has set up Patient Protocol for you.',
    `1. Open ${appUrl} on your phone. If you have the Patient Protocol app, open that instead.
2. Enter the e-mail address that this message came to.
3. We will send you a six-digit code. Enter it, and you are in.`,
    'There is no password to remember. If you did not expect this message, you can ignore it.',
  ].join('\n\n');

export const invitePatient = async (office: BackOffice, id: string, appUrl: string): Promise<string> => {
  const { email } = await office.patient('id', id);
  if (office.isDryRun) {
    return `An invitation would go to ${email}`;
  }
  await office.services
    .mailer({ to: email, subject: 'Your clinic invites you to Patient Protocol', text: invitationText(appUrl) })
    .catch(() => {
      throw new HttpError(502, `The invitation to ${email} could not be sent`, { code: 'mail-failed' });
    });
  await office.log(office.services.db, id, [{ action: 'invite', subject: 'patient', summary: 'Sent an invitation' }]);
  return `Sent an invitation to ${email}`;
};

const FAILURES_IN_A_ROW = 3;

/** Gives notes on how it went. The patients stay on the list if mail fails, and a mail server that is down is left alone. */
export const invitePatients = async (office: BackOffice, ids: readonly string[], appUrl: string): Promise<string[]> => {
  const failures: string[] = [];
  let [sent, failedInARow] = [0, 0];
  for (const id of ids) {
    if (failedInARow === FAILURES_IN_A_ROW) {
      break;
    }
    try {
      await invitePatient(office, id, appUrl);
      [sent, failedInARow] = [sent + 1, 0];
    } catch (error) {
      failures.push((error as Error).message);
      failedInARow += 1;
    }
  }
  const unsent = ids.length - sent;
  return [
    ...(sent > 0 ? [`Sent ${counted(sent, 'invitation')}`] : []),
    ...failures,
    ...(unsent > 0 ? [`${counted(unsent, 'invitation')} did not go. The log shows who was invited`] : []),
  ];
};
