import { buildPlan, itemIdOf, standingOf } from '@protocol/core/adherence';
import { typedOf, type PlanRequest, type TypedTask } from '@protocol/core/office';
import { MOST_DOSES, SLOTS, type Slot, type Task } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { Choice, Field, textOf } from '../parts/fields';
import { FromField, PlanDialog, type PlanProps } from './PlanDialog';
import { SLOT_NAMES } from './wording';

const SHARED = ['title', 'kind', 'days', 'until', 'instructions'] as const;
const OWN = ['slot', 'dose', 'reminders', 'doses'] as const;
const KINDS = { supplement: 'Supplement', routine: 'Routine' };
const DAYS = [
  'daily',
  'Mon-Fri',
  'Mon, Wed, Fri',
  'every other day',
  'every 3 days',
  '5 days on, 2 off',
  '3 times a week',
  'as needed',
];

interface DoseRow {
  key: string;
  slot: Slot;
  task?: Task;
}

/** Only what the person changed, so that the rest stays as it is on the first day and in later steps. */
const changedIn = (form: FormData, fields: readonly (keyof TypedTask)[], task?: Task, suffix = ''): TypedTask => {
  const opened: TypedTask = task ? typedOf(task) : {};
  const typed = fields.map((field) => [field, textOf(form, field + suffix)] as const);
  return Object.fromEntries(typed.filter(([field, text]) => text !== opened[field]));
};

type Bind = (name: string, stored?: string) => { name: string; value: string; onText: (text: string) => void };

interface DoseProps {
  row: DoseRow;
  bind: Bind;
  number: number;
  hasAmount: boolean;
  onRemove?: () => void;
}

const DoseFields = ({ row: { key, slot, task }, bind, number, hasAmount, onRemove }: DoseProps): ReactElement => {
  const typed = task && typedOf(task);
  const reminders = bind(`reminders${key}`, typed?.reminders);
  return (
    <fieldset>
      <legend>
        {hasAmount ? 'Dose' : 'Time'} {number}
      </legend>
      <div className="fields">
        <Field {...bind(`slot${key}`, task?.slot ?? slot)} label="Routine" options={SLOT_NAMES} />
        {hasAmount && <Field {...bind(`dose${key}`, typed?.dose)} label="Amount" />}
        <Field {...reminders} label="Reminder times" />
        {onRemove && (
          <button type="button" className="quiet" onClick={onRemove}>
            Remove
          </button>
        )}
      </div>
      {/\d.*[\s,;].*\d/.test(reminders.value) && (
        <Choice
          key={task?.id}
          name={`doses${key}`}
          value="1"
          label="Doses is 1: these reminders are all for the same dose"
          defaultChecked={Boolean(task?.isOneDose)}
        />
      )}
    </fieldset>
  );
};

/** Adds an item, or changes the one whose `doses` are given. */
export default function TaskForm({ doses = [], ...props }: PlanProps & { doses?: Task[] }): ReactElement {
  const [from, setFrom] = useState('');
  const [edits, setEdits] = useState<Record<string, string>>({});
  const [chosenRows, setRows] = useState<DoseRow[]>(() =>
    doses[0] ? doses.map((task) => ({ key: task.taskId, slot: task.slot, task })) : [{ key: 'first', slot: 'morning' }],
  );
  // What has not been typed over shows the task as it will be on the chosen day, which in a taper is a later step.
  const versions = buildPlan(props.plan.tasks);
  const onThatDay = (task?: Task): Task | undefined =>
    task && (standingOf(versions.get(task.taskId) ?? [], from || props.plan.today)?.task ?? task);
  const rows = chosenRows.map((row) => ({ ...row, task: onThatDay(row.task) }));
  const first = onThatDay(doses[0]);
  const typed = first && typedOf(first);
  const bind: Bind = (name, stored = '') => ({
    name,
    value: edits[name] ?? stored,
    onText: (text) => setEdits((earlier) => ({ ...earlier, [name]: text })),
  });
  const kind = bind('kind', typed?.kind ?? 'supplement');
  const hasAmount = kind.value === 'supplement';

  const addRow = (): void => {
    const slot = [...SLOTS].reverse().find((each) => !rows.some((row) => row.slot === each)) ?? 'morning';
    setRows([...rows, { key: crypto.randomUUID(), slot }]);
  };

  const requestOf = (form: FormData): PlanRequest => {
    const fields = changedIn(form, SHARED, first);
    const own = rows.map(({ key, task }) => changedIn(form, OWN, task, key));
    if (!first) {
      return { action: 'assign', from: from || undefined, rows: own.map((dose) => ({ ...fields, ...dose })) };
    }
    const eachDose = own.map((dose, index) => ({ ...dose, taskId: rows[index]?.task?.taskId }));
    return { action: 'change', itemId: itemIdOf(doses[0] ?? first), from: from || undefined, fields, eachDose };
  };

  return (
    <PlanDialog {...props} title={first ? `Change ${first.title}` : 'Add a task'} requestOf={requestOf}>
      <div className="fields">
        <Field {...bind('title', typed?.title)} label="Title" required />
        <Field {...kind} label="Kind" options={KINDS} />
      </div>
      {rows.map((row, index) => (
        <DoseFields
          key={row.key}
          row={row}
          bind={bind}
          number={index + 1}
          hasAmount={hasAmount}
          onRemove={rows.length > 1 ? (): void => setRows(rows.filter((each) => each !== row)) : undefined}
        />
      ))}
      {rows.length < MOST_DOSES && (
        <div>
          <button type="button" onClick={addRow}>
            Add another {hasAmount ? 'dose' : 'time'} in the day
          </button>
        </div>
      )}
      <div className="fields">
        <Field
          {...bind('days', typed?.days)}
          label="Days"
          suggestions={DAYS}
          hint="Such as Mon-Fri, every other day or as needed. If empty, daily."
        />
        <FromField label={first ? 'Change from' : 'First day'} plan={props.plan} onText={setFrom} />
        <Field
          {...bind('until', typed?.until)}
          label="Last day"
          hint="A date, or a length such as 10 days. If empty, no end."
        />
      </div>
      <Field {...bind('instructions', typed?.instructions)} label="Instructions for the patient" lines={2} />
    </PlanDialog>
  );
}
