import { useState, useSyncExternalStore, type FormEvent, type ReactElement } from 'react';
import { lock, unlock, useSession } from './api';
import Library from './library/Library';
import Log from './Log';
import { Field, textOf } from './parts/fields';
import Tabs from './parts/Tabs';
import Patient from './patients/Patient';
import Patients from './patients/Patients';

const VIEWS = { patients: 'Patients', library: 'Library', log: 'Log' };

const onNavigation = (listener: () => void): (() => void) => {
  const moved = (): void => {
    useSession.setState({ report: undefined });
    listener();
  };
  window.addEventListener('hashchange', moved);
  return () => window.removeEventListener('hashchange', moved);
};

const Unlock = (): ReactElement => {
  const [problem, setProblem] = useState<string>();
  const submit = (event: FormEvent<HTMLFormElement>): void => {
    event.preventDefault();
    unlock(textOf(new FormData(event.currentTarget), 'key')).catch(({ message }: Error) => setProblem(message));
  };
  return (
    <main className="narrow">
      <h1>Clinic office</h1>
      <form className="stack" onSubmit={submit}>
        <Field
          name="key"
          label="Staff key"
          type="password"
          required
          autoFocus
          hint="Whoever runs the server can give you one. It is forgotten when this page closes or reloads."
        />
        {problem && (
          <p role="alert" className="problem">
            {problem}
          </p>
        )}
        <button className="main">Open</button>
      </form>
    </main>
  );
};

export default function Office(): ReactElement {
  const { keyName, report } = useSession();
  const [name = '', patientId, section] = useSyncExternalStore(onNavigation, () => location.hash)
    .split('/')
    .slice(1);
  const view = name in VIEWS ? name : 'patients';
  if (!keyName) {
    return <Unlock />;
  }
  return (
    <>
      <header>
        <div className="row">
          <strong>Clinic office</strong>
          <Tabs label="Office" base="#" tabs={VIEWS} current={view} />
          <small>{keyName}</small>
          <button onClick={lock}>Lock</button>
        </div>
      </header>
      <main>
        {view === 'patients' &&
          (patientId ? <Patient key={patientId} id={patientId} section={section} /> : <Patients />)}
        {view === 'library' && <Library />}
        {view === 'log' && (
          <>
            <h1>Log</h1>
            <Log />
          </>
        )}
        <div role="status" className="report">
          {report && (
            <div className="notice info row">
              <span className="grow">{report}</span>
              <button onClick={() => useSession.setState({ report: undefined })}>Dismiss</button>
            </div>
          )}
        </div>
      </main>
    </>
  );
}
