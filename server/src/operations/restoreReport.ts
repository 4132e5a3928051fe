import type { Recovery } from './afterRestore';
import { REPLACED_DAYS } from './replacedData';
import type { Restored } from './restore';

const listed = (heading: string, items: string[] = []): string =>
  items.length > 0 ? [heading, ...items.map((item) => `  - ${item}`)].join('\n') : '';

const stillEnded = ({ endedAgain }: Recovery): string =>
  listed('Ended since the backup, and not brought back:', [
    `Deleted accounts: ${endedAgain.account}`,
    `Revoked staff keys: ${endedAgain['staff-key']}`,
    `Signed-out sessions: ${endedAgain.session}`,
    `Removed passkeys: ${endedAgain.passkey}`,
    `Disconnected wearables: ${endedAgain['device-link']}`,
  ]);

const withoutLedger = ({ carried, dropped, damaged }: Recovery): string =>
  listed('There was no ledger, so:', [
    ...((carried || dropped) && !damaged.includes('deleted_accounts')
      ? []
      : ['Accounts deleted since the backup are back, if the backup held them. Remove each again.']),
    'Every staff key is revoked. Make new ones with "patient-protocol staff-key create".',
    'Every session, passkey and wearable link has ended. Patients sign in with a code.',
  ]);

const NOT_SENT_AGAIN = [
  'What the clinic published or withdrew: plans, reports, scores, care teams, targets and content. Do it again at once: a task that was stopped since is back on the plan. Phones tell their patients to check with the clinic.',
  'Photos and videos that had been uploaded, and the records of patients who have signed out.',
  'Accounts and corrected addresses. Enter them again, or their patients cannot sign in.',
  'Staff keys, passkeys and wearable links. Make them again.',
];

const newerData = ({ carried, dropped, damaged, isOfAnotherServer }: Recovery): string[] => {
  const partly = listed('The replaced database is damaged. These could not be read whole:', damaged);
  if (carried) {
    return [
      `Carried over from the replaced data: ${carried.records} newer records and deletions, with their files, and its sessions and keys.`,
      listed('Accounts that are newer than the backup:', carried.accounts),
      partly,
      partly && listed('Where they are newer than the backup, no phone can bring back:', NOT_SENT_AGAIN),
    ];
  }
  if (dropped) {
    return [
      listed('Rolled back. These changes were dropped:', dropped) || 'Nothing was newer than the backup.',
      dropped.length > 0 ? 'A task that was stopped since is due again, unless the clinic stops it anew.' : '',
      partly,
    ];
  }
  return [
    isOfAnotherServer
      ? "The replaced data is another server's, so nothing was carried over."
      : 'No replaced database could be read, so nothing was carried over. If you still have one, run this again with --replaced. What the server stores meanwhile is kept.',
    'Most patients will have to sign in again. Their phones keep everything meanwhile.',
    listed('If they are newer than the backup, these are lost:', NOT_SENT_AGAIN),
  ];
};

/** What the operator needs to know and do. */
export const describeRestore = (restored: Recovery & Partial<Restored>): string =>
  [
    restored.madeAt ? `Restored the backup of ${restored.madeAt}.` : 'The database is ready to serve.',
    restored.rowsMoved && `PostgreSQL now holds its ${restored.rowsMoved} rows. Each table's count and checksum match.`,
    ...newerData(restored),
    'Phones send every tick, reading, meal, journal entry and task of their own when they next sync.',
    restored.hasLedger ? stillEnded(restored) : withoutLedger(restored),
    listed('Records name these files, which are not in DATA_DIR:', restored.missingFiles),
    restored.replaced &&
      `The replaced data is in ${restored.replaced}. The server deletes it after ${REPLACED_DAYS} days.`,
  ]
    .filter(Boolean)
    .join('\n\n');
