import { isImportedId, splitDatedId, type Absence, type Meal, type Reading, type Task } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, trySaving } from '../components';
import { useRecord } from '../hooks/useRecords';
import { i18n } from '../locales';
import { sync } from '../locales/en/sync';
import { formatLivedMoment, formatMediumDate, formatTime } from '../locales/format';
import { formatAsEntered } from '../locales/formatReading';
import { usePlan } from '../plan/usePlan';
import { describeAbsence, describeSchedule } from '../plan/wording';
import { replica, type OwnEdit } from '../store';
import { cityOf } from './zone';

type Standing = Record<string, unknown>;

const LONGEST_VALUE = 80;

const listOf = (items: string[]): string => items.join(', ');

const timeOrOff = (time?: string): string => (time ? formatTime(time) : i18n.t('common.off'));

const formatDay = (date?: string): string => (date ? formatMediumDate(date) : '');

/** How a field's value is put in words, where that is more than its text. */
const WORDS: Record<string, (value: never, record: never) => string> = {
  value: (_value, reading: Reading) => formatAsEntered(reading),
  slot: (slot: Task['slot']) => i18n.t(`tasks.slots.${slot}`),
  context: (context: Reading['context']) => i18n.t(`readings.contexts.${context}`),
  repeatDays: (_days, task: Task) => describeSchedule(task),
  until: formatDay,
  from: formatDay,
  to: formatDay,
  reason: (_reason, absence: Absence) => describeAbsence(absence),
  silenceReminders: (isOn?: boolean) => i18n.t(isOn ? 'common.on' : 'common.off'),
  isOneDose: (isOne?: boolean) => i18n.t(`tasks.question.supplement.${isOne ? 'one' : 'several'}`),
  reminderTimes: (times: string[]) => listOf(times.map(formatTime)),
  tags: (tags: Meal['tags']) => listOf(tags.map((tag) => i18n.t(`meals.tagNames.${tag}`))),
  bedtime: formatTime,
  morningReminder: timeOrOff,
  middayReminder: timeOrOff,
  eveningReminder: timeOrOff,
  remindOnce: (isOnce?: boolean) => i18n.t(isOnce ? 'common.off' : 'common.on'),
  timezone: cityOf,
  measuredAt: formatLivedMoment,
  eatenAt: formatLivedMoment,
  active: (isActive: boolean) => i18n.t(isActive ? 'sync.overruled.active' : 'sync.overruled.paused'),
};

const hasLabel = (name: string): name is keyof typeof sync.overruled.fields => name in sync.overruled.fields;

const linesFor = (names: readonly string[], standing: Standing): string[] => {
  // A reading's type, unit and qualifier are told with its value, and a task's schedule with its days.
  const told = names.map((name) =>
    'unit' in standing && ['type', 'unit', 'qualifier'].includes(name)
      ? 'value'
      : name === 'schedule'
        ? 'repeatDays'
        : name,
  );
  return [...new Set(told)].filter(hasLabel).map((name) => {
    const words = WORDS[name]?.(standing[name] as never, standing as never) ?? String(standing[name] ?? '');
    const value = words.length > LONGEST_VALUE ? `${words.slice(0, LONGEST_VALUE)}…` : words || i18n.t('history.none');
    return i18n.t('sync.overruled.now', { field: i18n.t(`sync.overruled.fields.${name}`), value });
  });
};

/** Says what a record is now, where another device's change stands in place of one made here. */
const OverruledNotice = ({ edit }: { edit: OwnEdit }): ReactElement | null => {
  const { t } = useTranslation();
  const { collection, id, overruled = [] } = edit;
  const [plan, record] = [usePlan(), useRecord(collection, id)];
  const standing: Standing | null | undefined =
    collection === 'tasks' ? plan.get(splitDatedId(id).taskId)?.at(-1) : record;
  if (record === undefined) return null;
  const name = standing?.title || standing?.description;
  const subject = name
    ? `“${String(name).slice(0, LONGEST_VALUE)}”`
    : t(`sync.overruled.subjects.${collection as 'readings'}`, t('sync.overruled.subjects.other'));
  const isDeleted = !standing || overruled.includes('deleted');
  // The server also removes an imported reading that it holds twice.
  const mayBeJoined = isDeleted && collection === 'readings' && isImportedId(id);
  const [title, message] = mayBeJoined
    ? [t('sync.overruled.joined'), t('sync.overruled.joinedHint')]
    : isDeleted
      ? [t('sync.overruled.deleted', { subject }), t('sync.overruled.staysDeleted')]
      : [t('sync.overruled.changed', { subject }), linesFor(overruled, standing).join('\n')];
  return (
    <Notice
      tone="fair"
      icon="cellphone-link"
      title={title}
      message={message}
      action={{ label: t('sync.overruled.dismiss'), onPress: () => trySaving(() => replica.dismissOverruled(edit)) }}
    />
  );
};

export default OverruledNotice;
