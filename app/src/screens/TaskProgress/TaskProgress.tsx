import { groupItems, standingOf, type TaskStanding } from '@protocol/core/adherence';
import type { LocalDate, Month } from '@protocol/core/calendar';
import { planChangesIn } from '@protocol/core/progress';
import { LIMITS } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, MenuRow, Notice, Screen, Section, TextTabs } from '../../components';
import { OUTCOMES, TAKEN } from '../../constants/grades';
import { useToday } from '../../hooks/useToday';
import { formatMediumDate } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import { usePlan } from '../../plan/usePlan';
import { describeStanding } from '../../plan/wording';
import MonthCalendar from '../../progress/MonthCalendar';
import PlanChangeRow from '../../progress/PlanChangeRow';
import { routineNamer } from '../../progress/planWords';
import ShareRow from '../../progress/ShareRow';
import { useOpeningMonth, useTaskMonth, type Versions } from './useTaskMonth';

const OUTCOME_LEGEND = [OUTCOMES.done, OUTCOMES.skipped, OUTCOMES.open];
const AS_NEEDED_LEGEND = [TAKEN];

interface TaskMonthProps {
  versions: Versions;
  month: Month;
  onChange: (month: Month) => void;
}

const TaskMonth = ({ versions, month, onChange }: TaskMonthProps): ReactElement => {
  const { t } = useTranslation();
  const { marks, share, daysAway, isOpenToday, timesTaken = 0 } = useTaskMonth(versions, month) ?? {};
  const isAsNeeded = versions.every(({ schedule }) => schedule?.type === 'as-needed');
  const taken = t('progress.taken', { count: timesTaken });
  const notes = [
    daysAway && t('progress.notCounted.away', { count: daysAway }),
    isOpenToday && t('progress.notCounted.today'),
    timesTaken > 0 && taken,
  ].filter(Boolean);
  return (
    <>
      <MonthCalendar
        month={month}
        marks={marks}
        legend={isAsNeeded ? AS_NEEDED_LEGEND : OUTCOME_LEGEND}
        firstDay={versions[0].from}
        today={useToday()}
        onChange={onChange}
      />
      {isAsNeeded || (share?.due === 0 && notes.length > 0) ? (
        <MenuRow label={t('progress.thisMonth')} detail={isAsNeeded ? taken : notes.join('\n')} />
      ) : (
        <ShareRow title={t('progress.thisMonth')} share={share} detail={notes.join('\n')} />
      )}
    </>
  );
};

const Dose = ({
  versions,
  standing,
  date,
}: {
  versions: Versions;
  standing: TaskStanding;
  date?: LocalDate;
}): ReactElement => {
  const { t } = useTranslation();
  const opening = useOpeningMonth(versions, date);
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? opening;
  const { taskId, from } = versions[0];
  const changes = planChangesIn(new Map([[taskId, versions]]), { from, to: LIMITS.lastDate }).reverse();
  const notice = describeStanding(standing);
  return (
    <>
      {!!notice && <Notice tone="neutral" message={notice} />}
      {month ? <TaskMonth versions={versions} month={month} onChange={setChosen} /> : <Loading />}
      <Section title={t('history.planChanges')}>
        {changes.map((change) => (
          <PlanChangeRow key={change.date + change.type} change={change} subject={formatMediumDate(change.date)} />
        ))}
      </Section>
    </>
  );
};

const TaskProgress = ({ route: { params } }: RouteProps<'TaskProgress'>): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const plan = usePlan();
  const [chosen, setChosen] = useState<string>();
  const taskId = chosen ?? params.taskId;
  const isShown = ({ task }: TaskStanding): boolean => task.taskId === taskId;
  const doses = groupItems([...plan.values()].flatMap((versions) => standingOf(versions, today) ?? [])).find((item) =>
    item.some(isShown),
  );
  const standing = doses?.find(isShown);
  if (!doses || !standing) {
    return (
      <Screen title={t('progress.title')}>
        <EmptyState icon="calendar-blank-outline" message={t('tasks.gone')} />
      </Screen>
    );
  }
  const routineOf = routineNamer(
    t,
    doses.map(({ task }) => task),
  );
  return (
    <Screen title={standing.task.title}>
      {doses.length > 1 && (
        <TextTabs
          label={t('history.fields.dose')}
          options={doses.map(({ task }) => ({ value: task.taskId, label: routineOf(task) }))}
          value={taskId}
          onChange={setChosen}
        />
      )}
      <Dose versions={plan.get(taskId) as Versions} standing={standing} date={params.date} />
    </Screen>
  );
};

export default TaskProgress;
