import { itemIdOf } from '@protocol/core/adherence';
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

interface DoseProps {
  row: DoseRow;
  number: number;
  hasAmount: boolean;
  onRemove?: () => void;
}

const DoseFields = ({ row: { key, slot, task }, number, hasAmount, onRemove }: DoseProps): ReactElement => {
  const typed = task && typedOf(task);
  const [reminders, setReminders] = useState(typed?.reminders ?? '');
  return (
    <fieldset>
      <legend>
        {hasAmount ? 'Dose' : 'Time'} {number}
      </legend>
      <div className="fields">
        <Field name={`slot${key}`} label="Routine" options={SLOT_NAMES} defaultValue={slot} />
        {hasAmount && <Field name={`dose${key}`} label="Amount" defaultValue={typed?.dose} />}
        <Field name={`reminders${key}`} label="Reminder times" value={reminders} onText={setReminders} />
        {onRemove && (
          <button type="button" className="quiet" onClick={onRemove}>
            Remove
          </button>
        )}
      </div>
      {/\d.*[\s,;].*\d/.test(reminders) && (
        <Choice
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
  const [[first]] = useState(doses);
  const [rows, setRows] = useState<DoseRow[]>(() =>
    first ? doses.map((task) => ({ key: task.taskId, slot: task.slot, task })) : [{ key: 'first', slot: 'morning' }],
  );
  const typed = first && typedOf(first);
  const [kind, setKind] = useState(typed?.kind ?? 'supplement');

  const addRow = (): void => {
    const slot = [...SLOTS].reverse().find((each) => !rows.some((row) => row.slot === each)) ?? 'morning';
    setRows([...rows, { key: crypto.randomUUID(), slot }]);
  };

  const requestOf = (form: FormData): PlanRequest => {
    const [from, fields] = [textOf(form, 'from') || undefined, changedIn(form, SHARED, first)];
    const own = rows.map(({ key, task }) => changedIn(form, OWN, task, key));
    if (!first) {
      return { action: 'assign', from, rows: own.map((dose) => ({ ...fields, ...dose })) };
    }
    const eachDose = own.map((dose, index) => ({ ...dose, taskId: rows[index]?.task?.taskId }));
    return { action: 'change', itemId: itemIdOf(first), from, fields, eachDose };
  };

  return (
    <PlanDialog {...props} title={first ? `Change ${first.title}` : 'Add a task'} requestOf={requestOf}>
      <div className="fields">
        <Field name="title" label="Title" required defaultValue={typed?.title} />
        <Field name="kind" label="Kind" options={KINDS} value={kind} onText={setKind} />
      </div>
      {rows.map((row, index) => (
        <DoseFields
          key={row.key}
          row={row}
          number={index + 1}
          hasAmount={kind === 'supplement'}
          onRemove={rows.length > 1 ? (): void => setRows(rows.filter((each) => each !== row)) : undefined}
        />
      ))}
      {rows.length < MOST_DOSES && (
        <div>
          <button type="button" onClick={addRow}>
            Add another {kind === 'supplement' ? 'dose' : 'time'} in the day
          </button>
        </div>
      )}
      <div className="fields">
        <Field
          name="days"
          label="Days"
          suggestions={DAYS}
          defaultValue={typed?.days}
          hint="Such as Mon-Fri, every other day or as needed. If empty, daily."
        />
        <FromField label={first ? 'Change from' : 'First day'} plan={props.plan} />
        <Field
          name="until"
          label="Last day"
          defaultValue={typed?.until}
          hint="A date, or a length such as 10 days. If empty, no end."
        />
      </div>
      <Field name="instructions" label="Instructions for the patient" lines={2} defaultValue={typed?.instructions} />
    </PlanDialog>
  );
}
