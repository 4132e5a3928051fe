import type { Recovery } from './afterRestore';
import type { Loss } from './losses';
import { REPLACED_DAYS } from './replacedData';
import type { Restored } from './restore';

const listed = (heading: string, items: string[]): string =>
  items.length > 0 ? [heading, ...items.map((item) => `  - ${item}`)].join('\n') : '';

const describeLoss = ({ email, what, count }: Loss): string =>
  `${email ?? 'The library'}: ${what === 'account' ? 'the account' : `${what === 'attachments' ? 'photos and videos' : what} (${count})`}`;

const withLedger = ({ endedAgain, remadeAccounts }: Recovery): string[] => [
  'Phones stay signed in, and send every tick, reading, meal, journal entry and task of their own when they next sync.',
  listed('Ended since the backup, and not brought back:', [
    `Deleted accounts: ${endedAgain.account}`,
    `Revoked staff keys: ${endedAgain['staff-key']}`,
    `Signed-out sessions: ${endedAgain.session}`,
    `Removed passkeys: ${endedAgain.passkey}`,
    `Disconnected wearables: ${endedAgain['device-link']}`,
  ]),
  listed('Made since the backup and made again, without anything that the clinic published:', remadeAccounts),
];

const WITHOUT_LEDGER = listed('There was no ledger, so:', [
  'Accounts deleted since the backup are back, if the backup held them. Each must be deleted again.',
  'Every staff key is revoked. Make new ones with "patient-protocol staff-key create".',
  'Every session, passkey and wearable link has ended. Patients sign in with a code, and their phones then send all that they hold.',
]);

const NOT_SENT_AGAIN = listed('Phones cannot send these again, if they are newer than the backup:', [
  'What the clinic published or withdrew: plans, reports, scores, care teams, targets and content. Do it again at once: a task that was stopped since is back on the plan.',
  'Photos and videos that had been uploaded.',
  'Accounts that no phone was signed in to. Add them again.',
  'Staff keys, passkeys and wearable links. Make them again.',
]);

/** What the operator needs to know and do. */
export const describeRestore = (restored: Recovery & Partial<Restored>): string =>
  [
    restored.madeAt ? `Restored the backup of ${restored.madeAt}.` : 'The database is ready to serve.',
    ...(restored.hasLedger ? withLedger(restored) : [WITHOUT_LEDGER]),
    NOT_SENT_AGAIN,
    listed('The replaced database had these changes, which are lost:', restored.losses?.map(describeLoss) ?? []),
    listed('Records name these files, which are not in DATA_DIR:', restored.missingFiles),
    restored.replaced &&
      `The replaced data is in ${restored.replaced}. The server deletes it after ${REPLACED_DAYS} days.`,
  ]
    .filter(Boolean)
    .join('\n\n');
