import { buildPlan, versionOn } from '@protocol/core/adherence';
import { dateOf } from '@protocol/core/calendar';
import { rangeText, stepText, subscoresText, TEST_NAMES, type Change } from '@protocol/core/office';
import { compareText, compareWords } from '@protocol/core/order';
import { DEFAULT_TARGETS, type BodyBlock, type RecordOf, type Task } from '@protocol/core/records';
import type { RowKey } from '@protocol/core/sync';
import { recordsIn, type Published, type Snapshot } from './published';

interface ChangedRecord extends RowKey {
  isRemoved: boolean;
  changes: Change[];
}

interface Wording {
  name: string;
  fields: Record<string, string | null | undefined>;
  /** For fields that are too long to print, what to compare instead. */
  wholes?: Record<string, unknown>;
}

const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

const fileText = (file: string | null | undefined): string | null | undefined =>
  file?.startsWith('https://') ? file : file?.replace(/^[a-z]+-(.{8}).*(\.\w+)$/, 'file $1$2');

const bodyText = (blocks: readonly BodyBlock[]): string => {
  const text = blocks.flatMap((block) => ('text' in block ? block.text : block.items)).join(' ');
  return text.length > 80 ? `${text.slice(0, 80)}… (${text.length} characters)` : text;
};

const WORDINGS: { [C in Exclude<Published, 'tasks'>]: (record: RecordOf<C>) => Wording } = {
  reports: ({ title, type, publishedAt, isCurrent, filePath }) => ({
    name: `Report "${title}"`,
    fields: { title, type, date: dateOf(publishedAt), current: yesOrNo(isCurrent), PDF: fileText(filePath) },
    wholes: { date: publishedAt },
  }),
  assessments: ({ test, takenAt, score, subscores }) => ({
    name: `${TEST_NAMES[test]} of ${takenAt}`,
    fields: { test: TEST_NAMES[test], date: takenAt, score: String(score), subscores: subscoresText(subscores) },
  }),
  'care-team': ({ name, role, phone, email, isPractitioner }) => ({
    name,
    fields: { name, role, phone, 'e-mail': email, practitioner: yesOrNo(isPractitioner) },
  }),
  targets: ({ ketone, fastingGlucose, higherRisk }) => ({
    name: 'Targets',
    fields: {
      ketones: `${rangeText(ketone)} mmol/L`,
      'fasting glucose': `${rangeText(fastingGlucose)} mg/dL`,
      'higher risk': yesOrNo(higherRisk),
    },
  }),
  content: ({ title, category, summary, publishedAt, tags, bodyBlocks, mediaUrl, audioUrl, durationSec }) => ({
    name: `"${title}"`,
    fields: {
      ...{ title, category, summary, date: dateOf(publishedAt), tags: tags.join(', '), text: bodyText(bodyBlocks) },
      ...{ video: fileText(mediaUrl), sound: fileText(audioUrl), seconds: durationSec?.toString() },
    },
    wholes: { date: publishedAt, text: bodyBlocks },
  }),
};

const recordChanges = (collection: keyof typeof WORDINGS, earlier?: object, later?: object): Change[] => {
  const worded = (record?: object): Wording | undefined => record && WORDINGS[collection](record as never);
  const defaults = collection === 'targets' ? DEFAULT_TARGETS : undefined;
  const [was, is] = [worded(earlier ?? defaults), worded(later ?? defaults)];
  const name = (is ?? was)?.name ?? '';
  if (!was || !is) {
    const inFull = (wording?: Wording): string | null =>
      Object.entries(wording?.fields ?? {})
        .flatMap(([field, text]) => (text && !name.includes(text) ? `${field} ${text}` : []))
        .join('; ') || null;
    return [{ subject: name, before: inFull(was), after: inFull(is) }];
  }
  const compared = ({ fields, wholes }: Wording, field: string): string =>
    JSON.stringify(wholes?.[field] ?? (fields[field] || null));
  return Object.keys(is.fields)
    .filter((field) => compared(was, field) !== compared(is, field))
    .map((field) => ({
      subject: `${name}, ${field}`,
      before: was.fields[field] || null,
      after: is.fields[field] || null,
    }));
};

/** Each record that differs, with old beside new. A task's version is compared with what held on its first day. */
export const describeChanges = (before: Snapshot, after: Snapshot): ChangedRecord[] => {
  const [oldPlan, newPlan] = [buildPlan(recordsIn(before, 'tasks')), buildPlan(recordsIn(after, 'tasks'))];
  const stepChanges = ({ taskId, from, title }: Task): Change[] => {
    const [was, is] = [oldPlan, newPlan].map((plan) => versionOn(plan.get(taskId) ?? [], from));
    const text = (version?: Task): string | null => {
      if (version?.active && version.until && version.until < from) {
        return `finished on ${version.until}`;
      }
      return version ? (was && is && was.title !== is.title ? `${version.title}: ` : '') + stepText(version) : null;
    };
    return text(was) === text(is) ? [] : [{ subject: `${title}, from ${from}`, before: text(was), after: text(is) }];
  };
  const place = ({ record }: { record: object }): Partial<Task> => ('taskId' in record ? (record as Task) : {});
  return [...new Map([...before, ...after])]
    .filter(([key]) => before.get(key)?.record.updatedAt !== after.get(key)?.record.updatedAt)
    .sort(([, a], [, b]) => {
      const [one, other] = [place(a), place(b)];
      return compareWords(one.title ?? '', other.title ?? '') || compareText(one.from ?? '', other.from ?? '');
    })
    .map(([key, { collection, id, record }]) => ({
      collection,
      id,
      isRemoved: !after.has(key),
      changes:
        collection === 'tasks'
          ? stepChanges(record as Task)
          : recordChanges(collection, before.get(key)?.record, after.get(key)?.record),
    }));
};
