import {
  dosesOf,
  mayBeSeveralDoses,
  standingOf,
  versionOn,
  compareTasks,
  type TaskStanding,
} from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import type { Task } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, MenuRow, Notice, Screen, Section, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../locales';
import { formatLongDate, formatMediumDate, formatTime } from '../../locales/format';
import { useDayTasks, usePlan } from '../../plan/usePlan';
import { describeStanding, describeTiming } from '../../plan/wording';

type Fact = [name: string, value: string | null | undefined];

const joined = (parts: (string | null | undefined)[], between = ' · '): string => parts.filter(Boolean).join(between);

const slotOf = ({ slot, schedule }: Task): string | undefined =>
  schedule?.type === 'as-needed' ? undefined : i18n.t(`tasks.slots.${slot}`);

/** `doses` are one item's, on one day. */
const factsOf = (doses: readonly Task[]): Fact[] => {
  const task = doses[0] as Task;
  const times = doses.flatMap(({ reminderTimes }) => reminderTimes.map(formatTime));
  const amounts = doses.map((dose) => (doses.length > 1 && dose.dose ? `${slotOf(dose)}: ${dose.dose}` : dose.dose));
  return [
    [i18n.t('tasks.dose'), joined(amounts, '\n')],
    [i18n.t('tasks.instructions'), task.instructions],
    [i18n.t('tasks.slot'), joined(doses.map(slotOf), ', ')],
    [i18n.t('tasks.repeat'), describeTiming(task)],
    [i18n.t('tasks.reminders'), times.join(', ')],
  ];
};

const activeOn = (doses: readonly (readonly Task[])[], date: LocalDate): Task[] =>
  doses
    .flatMap((versions) => versionOn(versions, date) ?? [])
    .filter(({ active }) => active)
    .sort(compareTasks);

/** What each later version of any dose changes. */
const stepsAfter = (doses: readonly (readonly Task[])[], date: LocalDate): { from: LocalDate; change: string }[] => {
  const dates = [...new Set(doses.flat().map(({ from }) => from))].filter((from) => from > date).sort();
  const factsOn = (day: LocalDate): Fact[] => {
    const active = activeOn(doses, day);
    return active.length > 0 ? [[i18n.t('tasks.title'), active[0]?.title], ...factsOf(active)] : [];
  };
  return dates
    .map((from, index) => {
      const [before, after] = [factsOn(dates[index - 1] ?? date), factsOn(from)];
      const lines = after
        .filter(([, value], at) => (value || '') !== (before[at]?.[1] || ''))
        .map(([name, value]) => `${name}: ${value || i18n.t('history.none')}`);
      return { from, change: after.length === 0 && before.length > 0 ? i18n.t('tasks.stepStops') : lines.join('\n') };
    })
    .filter(({ change }) => change);
};

const ORDER: TaskStanding['standing'][] = ['active', 'upcoming', 'finished', 'stopped'];

/** An item that the clinic set, as it stands on a day, with the changes that are to come. */
const AssignedTask = ({ taskId, date: given }: { taskId: string; date?: LocalDate }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const date = given ?? today;
  const doses = dosesOf(usePlan(), taskId);
  const standingOn = (day: LocalDate): TaskStanding =>
    doses
      .flatMap((versions) => standingOf(versions, day) ?? [])
      .sort((a, b) => ORDER.indexOf(a.standing) - ORDER.indexOf(b.standing))[0] as TaskStanding;
  const [then, now] = [standingOn(date), standingOn(date > today ? date : today)];
  const shownDate = then.standing === 'upcoming' ? then.date : date;
  const active = activeOn(doses, shownDate);
  const shown = active.length > 0 ? active : [then.task];
  const isOver = now.standing === 'stopped' || now.standing === 'finished';
  const steps = stepsAfter(doses, shownDate);
  const seen = useDayTasks(date)?.find(({ task }) => task.taskId === taskId)?.task;
  const planned = shown.find((task) => task.taskId === taskId);
  const hasChanged = seen && planned && (seen.title !== planned.title || seen.dose !== planned.dose);
  return (
    <Screen title={t('tasks.assignedTitle')}>
      {isOver && (
        <Notice
          tone="fair"
          icon="stop-circle-outline"
          title={describeStanding(now)}
          message={t('tasks.haltedNotice')}
        />
      )}
      {hasChanged && <Notice message={t('tasks.recordedAs', { seen: joined([seen.title, seen.dose], ', ') })} />}
      <Card>
        <Text variant="heading" heading={2}>
          {shown[0]?.title}
        </Text>
        {then.standing === 'upcoming' && <Text color="secondary">{describeStanding(then)}</Text>}
        {then.standing === 'active' && date !== today && (
          <Text color="secondary">{t('tasks.planOn', { date: formatLongDate(date) })}</Text>
        )}
        {factsOf(shown)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <View key={name} accessible>
              <Text variant="label" color="secondary">
                {name}
              </Text>
              <Text>{value}</Text>
            </View>
          ))}
      </Card>
      {!isOver && shown.some(mayBeSeveralDoses) && <Notice tone="fair" message={t('tasks.askClinic')} />}
      {steps.length > 0 && (
        <Section title={t(date < today ? 'tasks.laterSteps' : 'tasks.comingSteps')}>
          {steps.map(({ from, change }) => (
            <MenuRow
              key={from}
              icon="calendar-arrow-right"
              label={t('tasks.stepFrom', { date: formatMediumDate(from) })}
              detail={change}
            />
          ))}
        </Section>
      )}
      {!isOver && <Notice message={t('tasks.assignedNotice')} />}
    </Screen>
  );
};

export default AssignedTask;
