import type { DateOrder } from '@protocol/core/csv';
import { rosterSearch, type PlanRequest, type RosterEntry } from '@protocol/core/office';
import { useMemo, useState, type ReactElement } from 'react';
import { readAll } from '../api';
import { CsvField, csvIn } from '../parts/CsvField';
import { Choice, Field, textOf } from '../parts/fields';
import Loaded from '../parts/Loaded';
import { PlanDialog, type PlanProps } from './PlanDialog';

const DATE_ORDERS = { '': 'Refuse any that is unclear', mdy: 'Month first: March 4', dmy: 'Day first: 3 April' };
const MOST_MATCHES = 6;

const StopOthers = (): ReactElement => (
  <Choice name="stopOthers" label="Stop the assigned tasks that this plan does not have" />
);

export const LoadPlan = (props: PlanProps): ReactElement => {
  const requestOf = async (form: FormData): Promise<PlanRequest> => ({
    action: 'load',
    csv: await csvIn(form),
    dateOrder: (textOf(form, 'dateOrder') || undefined) as DateOrder | undefined,
    stopOthers: form.has('stopOthers'),
  });
  return (
    <PlanDialog {...props} title="Load a plan" requestOf={requestOf}>
      <CsvField hint="It needs a Title column, and may have Kind, Dose, Slot, Days, Reminders, Doses, From, Until, Instructions and Staff notes." />
      <Field name="dateOrder" label="Dates such as 03/04/2027" options={DATE_ORDERS} />
      <StopOthers />
    </PlanDialog>
  );
};

const PatientPicker = ({ patients, but }: { patients: RosterEntry[]; but: string }): ReactElement => {
  const [query, setQuery] = useState('');
  const search = useMemo(() => rosterSearch(patients.filter(({ id }) => id !== but)), [patients, but]);
  const found = search(query);
  return (
    <>
      <Field name="patientId" type="search" label="Search by name or e-mail address" value={query} onText={setQuery} />
      <fieldset>
        <legend>Copy from</legend>
        {found.slice(0, MOST_MATCHES).map(({ id, displayName, email }) => (
          <Choice
            key={id}
            type="radio"
            name="source"
            value={id}
            required
            label={displayName ? `${displayName}, ${email}` : email}
          />
        ))}
        {found.length === 0 && <small>No other patient matches.</small>}
        {found.length > MOST_MATCHES && <small>Search to find the others.</small>}
      </fieldset>
    </>
  );
};

export const CopyPlan = (props: PlanProps): ReactElement => {
  const requestOf = (form: FormData): PlanRequest => {
    if (!form.has('source')) {
      throw new Error('patientId: Find and choose the patient to copy from');
    }
    return { action: 'copy', patientId: textOf(form, 'source'), stopOthers: form.has('stopOthers') };
  };
  return (
    <PlanDialog {...props} title="Copy a plan" requestOf={requestOf}>
      <Loaded path="/patients" load={readAll<RosterEntry>}>
        {(patients) => <PatientPicker patients={patients} but={props.patient.id} />}
      </Loaded>
      <StopOthers />
    </PlanDialog>
  );
};
