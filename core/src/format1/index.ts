// Versions 1.0 and 1.1 stored a record as a list of values. Migrations read this, so it never changes and imports nothing.

export * from './sensorDays';

const ORDERS: Record<string, string> = {
  profile: 'displayName glucoseUnit timezone bedtime',
  tasks: 'source active kind title slot repeatDays reminderTimes dose deleted',
  completions: 'completedAt status reason',
  readings: 'type value unit measuredAt context source note qualifier externalId',
  meals: 'eatenAt type description bedtime tags',
  'journal-entries': 'createdAt kind title body mood durationSec',
  attachments: 'fileId contentType bytes',
  reports: 'type title publishedAt isCurrent filePath',
  assessments: 'test score takenAt subscores',
  'care-team': 'name role isPractitioner phone email',
  targets: 'ketone fastingGlucose higherRisk',
  content: 'category title summary publishedAt tags bodyBlocks mediaUrl audioUrl durationSec',
  'wearable-days': 'provider date externalId steps sleepMinutes restingHr readinessScore',
  devices: 'provider status lastSyncAt',
};

const PLACES = new Map(
  Object.entries(ORDERS).map(([collection, order]) => {
    const names = order.split(' ');
    return [collection, [...names].sort().map((name) => [name, names.indexOf(name)] as const)];
  }),
);

/** The values by name, in the order of their names and without the empty ones. */
export const nameValues = (collection: string, values: readonly unknown[]): Record<string, unknown> => {
  const fields: Record<string, unknown> = {};
  for (const [name, place] of PLACES.get(collection) ?? []) {
    if ((values[place] ?? null) !== null) {
      fields[name] = values[place];
    }
  }
  return fields;
};
