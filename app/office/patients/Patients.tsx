import { counted, rosterSearch, type RosterEntry } from '@protocol/core/office';
import { compareWords } from '@protocol/core/order';
import { useMemo, useState, type ReactElement } from 'react';
import { readAll } from '../api';
import { CsvField, csvIn } from '../parts/CsvField';
import { Choice, Field } from '../parts/fields';
import { Opener } from '../parts/FormDialog';
import Loaded from '../parts/Loaded';
import ReviewedDialog from '../parts/ReviewedDialog';
import Table from '../parts/Table';
import { nameOf, SignInPill } from './naming';
import PatientForm from './PatientForm';

const ROWS_AT_ONCE = 100;

const Roster = ({ patients }: { patients: RosterEntry[] }): ReactElement => {
  const [query, setQuery] = useState('');
  const [isOnlyWaiting, setOnlyWaiting] = useState(false);
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const search = useMemo(
    () => rosterSearch([...patients].sort((a, b) => compareWords(nameOf(a), nameOf(b)))),
    [patients],
  );
  const found = search(query).filter(({ hasSignedIn }) => !(isOnlyWaiting && hasSignedIn));
  return (
    <>
      <div className="stack">
        {' '}
        <Field
          name="search"
          type="search"
          label="Search by name or e-mail address"
          autoFocus
          value={query}
          onText={setQuery}
        />
      </div>
      <div className="row">
        <div className="grow">
          <Choice
            label="Only those who have not signed in"
            checked={isOnlyWaiting}
            onChange={({ target }) => setOnlyWaiting(target.checked)}
          />
        </div>
        <small aria-live="polite">{counted(found.length, 'patient')}</small>
      </div>
      <Table
        label="Patients"
        empty={
          patients.length > 0
            ? 'No patient matches. Check the spelling, or add the patient.'
            : 'There are no patients yet. Add the first one.'
        }
        rows={found.slice(0, shown)}
        columns={{
          Name: (patient) => <a href={`#/patients/${patient.id}`}>{nameOf(patient)}</a>,
          'E-mail address': ({ email }) => email,
          App: (patient) => <SignInPill {...patient} />,
        }}
      />
      {found.length > shown && <button onClick={() => setShown(shown + ROWS_AT_ONCE)}>Show more</button>}
    </>
  );
};

export default function Patients(): ReactElement {
  return (
    <>
      <div className="row">
        <h1 className="grow">Patients</h1>
        <Opener label="Add from a spreadsheet">
          <ReviewedDialog
            title="Add from a spreadsheet"
            path="/patient-lists"
            requestOf={async (form) => ({ csv: await csvIn(form), invite: form.has('invite') })}
          >
            <CsvField hint="It needs an Email column, and may have Name and Time zone." />
            <Choice name="invite" label="Mail each new patient an invitation that says how to open the app" />
          </ReviewedDialog>
        </Opener>
        <Opener label="Add patient" look="main">
          <PatientForm />
        </Opener>
      </div>
      <Loaded path="/patients" load={readAll<RosterEntry>}>
        {(patients) => <Roster patients={patients} />}
      </Loaded>
    </>
  );
}
