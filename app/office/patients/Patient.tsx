import type { Outcome, PatientDetails } from '@protocol/core/office';
import type { ComponentType, ReactElement } from 'react';
import { call, read } from '../api';
import Log from '../Log';
import { FormDialog, Opener } from '../parts/FormDialog';
import Loaded from '../parts/Loaded';
import Remove from '../parts/Remove';
import Tabs from '../parts/Tabs';
import Plan from '../plan/Plan';
import CareTeam from '../records/CareTeam';
import Reports from '../records/Reports';
import Scores from '../records/Scores';
import Targets from '../records/Targets';
import { nameOf, SignInPill } from './naming';
import PatientForm from './PatientForm';

const PatientLog = ({ patient }: { patient: PatientDetails }): ReactElement => (
  <>
    <h2>Log</h2>
    <Log patientId={patient.id} />
  </>
);

const TABS = { plan: 'Plan', reports: 'Reports', scores: 'Scores', team: 'Care team', targets: 'Targets', log: 'Log' };

const SECTIONS: Record<keyof typeof TABS, ComponentType<{ patient: PatientDetails }>> = {
  plan: Plan,
  reports: Reports,
  scores: Scores,
  team: CareTeam,
  targets: Targets,
  log: PatientLog,
};

export default function Patient({ id, section = '' }: { id: string; section?: string }): ReactElement {
  const path = `/patients/${encodeURIComponent(id)}`;
  const current = section in TABS ? (section as keyof typeof TABS) : 'plan';
  const Section = SECTIONS[current];
  const invite = async (): Promise<string> => (await call<Outcome>('POST', `${path}/invitation`)).notes.join('\n');
  return (
    <Loaded path={path} load={read<PatientDetails>}>
      {(patient) => (
        <>
          <div className="row">
            <div className="grow">
              <h1>{nameOf(patient)}</h1>
              <small>
                {patient.email} · {patient.timezone ?? 'No time zone yet'}
              </small>
            </div>
            <SignInPill {...patient} />
            <Opener label="Invite">
              <FormDialog title="Mail an invitation?" action="Send" onSubmit={invite}>
                <p>It tells {patient.email} how to open the app.</p>
              </FormDialog>
            </Opener>
            {!patient.hasSignedIn && (
              <>
                <Opener label="Correct details">
                  <PatientForm patient={patient} />
                </Opener>
                <Remove path={path} name={patient.email} onRemoved={() => location.replace('#/patients')}>
                  Their plan, reports and scores are erased too. If only the address is wrong, correct it instead.
                </Remove>
              </>
            )}
          </div>
          <Tabs label="Patient" base={`#${path}`} tabs={TABS} current={current} />
          <Section patient={patient} />
        </>
      )}
    </Loaded>
  );
}
