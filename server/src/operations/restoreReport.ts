import { existsSync } from 'node:fs';
import type { Recovery } from './afterRestore';
import { REPLACED_DAYS } from './replacedData';
import type { Restored } from './restore';

const listed = (heading: string, items: string[]): string =>
  items.length > 0 ? [heading, ...items.map((item) => `  - ${item}`)].join('\n') : '';

const endings = ({ hasLedger, endedAgain, sources }: Recovery): string =>
  hasLedger
    ? listed('Ended since the backup, and not brought back:', [
        `Deleted accounts: ${endedAgain.account}`,
        `Revoked staff keys: ${endedAgain['staff-key']}`,
        `Signed-out sessions: ${endedAgain.session}`,
        `Removed passkeys: ${endedAgain.passkey}`,
        `Disconnected wearables: ${endedAgain['device-link']}`,
      ])
    : listed('There was no ledger, so:', [
        ...(sources.some(({ damaged }) => !damaged.has('deleted_accounts'))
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

const newerData = ({
  carried: { owners, records, dropped },
  sources,
  isOfAnotherServer,
  isMove,
}: Recovery): string[] => {
  if (sources.length === 0) {
    return [
      isOfAnotherServer
        ? "The replaced data is another server's, so nothing was carried over."
        : 'No replaced database could be read, so nothing was carried over. If you still have one, run this again with --replaced. What the server stores meanwhile is kept.',
      isMove ? '' : 'Patients have to sign in again. Their phones keep everything meanwhile.',
      listed('If they are newer than the backup, these are lost:', NOT_SENT_AGAIN),
    ];
  }
  const nameOf = (part: string): string => (owners.has(part) ? `the records of ${owners.get(part)?.email}` : part);
  const gaps = sources.flatMap(({ damaged }) => [...damaged].map(nameOf));
  const partly = listed('The replaced database is damaged. These could not be read whole:', gaps);
  if (dropped) {
    const lines = [...dropped.urgent, ...[...dropped.counts].map(([kind, count]) => `${kind} (${count})`)];
    return [
      listed('Rolled back. These changes were dropped:', lines) || 'Nothing was newer than the backup.',
      lines.length > 0 ? `${dropped.file} names each one. A task that was stopped since is due again.` : '',
      partly,
    ];
  }
  const newAddresses = [...owners.values()].flatMap(({ isNew, email }) => (isNew ? email : []));
  return [
    `Carried over from the replaced data: ${records} newer records and deletions, with their files, and its sessions and keys.`,
    listed('Accounts that are newer than the backup:', newAddresses),
    partly,
    partly && listed('Where they are newer than the backup, no phone can bring back:', NOT_SENT_AGAIN),
  ];
};

/** What the operator needs to know and do. */
export const describeRestore = (restored: Restored): string =>
  [
    restored.madeAt ? `Restored the backup of ${restored.madeAt}.` : 'The database is ready to serve.',
    restored.rowsMoved && `PostgreSQL now holds its ${restored.rowsMoved} rows. Each table's count and checksum match.`,
    ...newerData(restored),
    'Phones send every tick, reading, meal, journal entry and task of their own when they next sync.',
    endings(restored),
    listed('Records name these files, which are not in DATA_DIR:', restored.missingFiles),
    existsSync(restored.aside) &&
      `The replaced data is in ${restored.aside}. The server deletes it after ${REPLACED_DAYS} days.`,
  ]
    .filter(Boolean)
    .join('\n\n');
