import {
  buildPlan,
  groupItems,
  itemIdOf,
  mayBeSeveralDoses,
  splitReminders,
  standingsOn,
  type Plan as Versions,
  type TaskStanding,
} from '@protocol/core/adherence';
import type { AssignedPlan, PatientDetails, PlanRequest } from '@protocol/core/office';
import type { Task } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { read } from '../api';
import { formatDate } from '../dates';
import { Choice, textOf } from '../parts/fields';
import { Opener } from '../parts/FormDialog';
import Loaded from '../parts/Loaded';
import Table from '../parts/Table';
import { FromField, PlanDialog, type PlanProps } from './PlanDialog';
import TaskForm from './TaskForm';
import { CopyPlan, LoadPlan } from './WholePlanForms';
import { daysText, differenceText, doseText, SLOT_NAMES } from './wording';

type Item = [TaskStanding, ...TaskStanding[]];

const comingSteps = (versions: Versions, item: Item): string =>
  item
    .flatMap(({ task, standing, date }) => {
      const steps = [task, ...(versions.get(task.taskId) ?? []).filter(({ from }) => from > task.from)];
      const later = steps
        .slice(1)
        .map((step, index) => ({ date: step.from, text: differenceText(steps[index] ?? task, step) }));
      const which = item.length > 1 ? ` (${task.slot})` : '';
      return [...(standing === 'upcoming' ? [{ date, text: 'starts' }] : []), ...later].map((step) => ({
        ...step,
        which,
      }));
    })
    .filter(({ text }) => text)
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(({ date, which, text }) => `${formatDate(date)}${which}: ${text}`)
    .join('\n');

const DosesQuestion = ({ task, ...props }: PlanProps & { task: Task }): ReactElement => {
  const shares = splitReminders(task.reminderTimes);
  const requestOf = (form: FormData): PlanRequest => ({
    action: 'change',
    itemId: itemIdOf(task),
    in: task.slot,
    fields: form.get('count') === 'one' ? { doses: '1' } : { slot: shares.map(({ slot }) => slot).join() },
  });
  const several = shares.map(({ slot }) => SLOT_NAMES[slot].toLowerCase()).join(' and ');
  return (
    <div className="notice fair row">
      <span className="grow">
        {task.title} has reminders at {task.reminderTimes.join(' and ')}. Is it one dose or several? Until you say, the
        patient is told to ask.
      </span>
      <Opener label="Answer" of={task.title}>
        <PlanDialog {...props} title={`Doses of ${task.title}`} requestOf={requestOf}>
          <Choice type="radio" name="count" value="one" required label="One dose, with several reminders" />
          <Choice
            type="radio"
            name="count"
            value="several"
            required
            label={`${shares.length} doses${task.dose ? ` of ${task.dose} each` : ''}: ${several}`}
          />
        </PlanDialog>
      </Opener>
    </div>
  );
};

const ItemActions = ({ item, ...props }: PlanProps & { item: Item }): ReactElement => {
  const [{ task }] = item;
  const stop = (form: FormData): PlanRequest => ({
    action: 'stop',
    itemId: itemIdOf(task),
    from: textOf(form, 'from') || undefined,
  });
  return (
    <>
      <Opener label="Change" of={task.title} look="quiet">
        <TaskForm {...props} doses={item.map((dose) => dose.task)} />
      </Opener>
      <Opener label="Stop" of={task.title} look="quiet">
        <PlanDialog {...props} title={`Stop ${task.title}`} requestOf={stop}>
          <FromField label="First day without it" plan={props.plan} />
        </PlanDialog>
      </Opener>
    </>
  );
};

const COLUMNS = {
  Task: ([{ task }]: Item): ReactElement => (
    <>
      <strong>{task.title}</strong>
      <small>{task.instructions}</small>
    </>
  ),
  'In the day': (item: Item): string => item.map(({ task }) => doseText(task)).join('\n'),
  Days: ([{ task }]: Item): string => daysText(task),
};

const PlanView = (props: PlanProps): ReactElement => {
  const versions = buildPlan(props.plan.tasks);
  const standings = standingsOn(versions, props.plan.today);
  const live = standings.filter(({ standing }) => standing === 'active' || standing === 'upcoming');
  const ended = groupItems(standings.filter((each) => !live.includes(each)));
  return (
    <>
      <div className="row">
        <h2 className="grow">Assigned plan</h2>
        <Opener label="Copy another patient's plan">
          <CopyPlan {...props} />
        </Opener>
        <Opener label="Load a file">
          <LoadPlan {...props} />
        </Opener>
        <Opener label="Add task" look="main">
          <TaskForm {...props} />
        </Opener>
      </div>
      {live.map(({ task }) => mayBeSeveralDoses(task) && <DosesQuestion key={task.taskId} task={task} {...props} />)}
      <Table
        label="Assigned plan"
        empty="Nothing is assigned. Add a task, load a file or copy another patient's plan."
        rows={groupItems(live)}
        keyOf={([{ task }]) => itemIdOf(task)}
        columns={{ ...COLUMNS, 'Coming steps': (item) => comingSteps(versions, item) }}
        actions={(item) => <ItemActions item={item} {...props} />}
      />
      {ended.length > 0 && (
        <details>
          <summary>Stopped and finished ({ended.length})</summary>
          <Table
            label="Stopped and finished"
            empty=""
            rows={ended}
            columns={{
              ...COLUMNS,
              Ended: ([{ standing, date }]) =>
                `${standing === 'finished' ? 'Finished on' : 'Stopped from'} ${formatDate(date)}`,
            }}
          />
        </details>
      )}
    </>
  );
};

export default function Plan({ patient }: { patient: PatientDetails }): ReactElement {
  return (
    <Loaded path={`/patients/${patient.id}/plan`} load={read<AssignedPlan>}>
      {(plan) => <PlanView patient={patient} plan={plan} />}
    </Loaded>
  );
}
