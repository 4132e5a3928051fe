import { adherenceIn, versionOn, wholeWeeksOf } from '@protocol/core/adherence';
import { earlierDate, monthOf, rangeOfMonth } from '@protocol/core/calendar';
import { planChangesIn, slipsIn } from '@protocol/core/progress';
import { LIMITS } from '@protocol/core/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Section } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatMediumDate } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import { usePlan } from '../../plan/usePlan';
import MonthCalendar from '../../progress/MonthCalendar';
import PlanChangeRow from '../../progress/PlanChangeRow';
import ShareRow from '../../progress/ShareRow';
import { useMarks } from '../../progress/useProgress';

const NOTHING_DUE = { due: 0, done: 0, percent: null };

const TaskProgress = ({ route }: RouteProps<'TaskProgress'>): ReactElement => {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const today = useToday();
  const versions = usePlan().get(taskId);
  const plan = useMemo(() => new Map([[taskId, versions ?? []]]), [taskId, versions]);
  const [month, setMonth] = useState(monthOf(today));
  const range = rangeOfMonth(month);
  const marks = useMarks(wholeWeeksOf(range));

  const first = versions?.[0];
  if (!versions || !first) {
    return (
      <Screen title={t('progress.title')}>
        <EmptyState icon="calendar-blank-outline" message={t('tasks.gone')} />
      </Screen>
    );
  }
  const days = marks && adherenceIn(plan, marks, wholeWeeksOf(range), today).days;
  const share =
    marks && (slipsIn(plan, marks, { ...range, to: earlierDate(range.to, today) }, today).byTask[0] ?? NOTHING_DUE);
  const changes = planChangesIn(plan, { from: first.from, to: LIMITS.lastDate }).reverse();
  return (
    <Screen title={(versionOn(versions, today) ?? first).title}>
      <MonthCalendar oneTask month={month} days={days} firstDay={first.from} today={today} onChange={setMonth} />
      <ShareRow title={t('progress.thisMonth')} share={share} />
      <Section title={t('history.planChanges')}>
        {changes.map((change) => (
          <PlanChangeRow key={change.date} change={change} subject={formatMediumDate(change.date)} />
        ))}
      </Section>
    </Screen>
  );
};

export default TaskProgress;
