import { expect, test } from 'vitest';
import { STORED_FIELDS } from './rows';

// Stored rows are read by position. Fields may be added at the end of a line here; none may move or go.
test('the order of stored fields never changes', () => {
  const orders = Object.entries(STORED_FIELDS).map(
    ([name, fields]) => `${name}: ${fields.map((field) => field.name).join(' ')}`,
  );
  expect(orders).toMatchInlineSnapshot(`
    [
      "profile: displayName glucoseUnit timezone bedtime",
      "tasks: source active kind title slot repeatDays reminderTimes dose deleted",
      "completions: completedAt status reason",
      "readings: type value unit measuredAt context source note qualifier externalId",
      "meals: eatenAt type description bedtime tags",
      "journal-entries: createdAt kind title body mood durationSec",
      "attachments: fileId contentType bytes",
      "reports: type title publishedAt isCurrent filePath",
      "assessments: test score takenAt subscores",
      "care-team: name role isPractitioner phone email",
      "targets: ketone fastingGlucose higherRisk",
      "content: category title summary publishedAt tags bodyBlocks mediaUrl audioUrl durationSec",
      "wearable-days: provider date externalId steps sleepMinutes restingHr readinessScore",
      "devices: provider status lastSyncAt",
    ]
  `);
});
