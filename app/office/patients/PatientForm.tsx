import type { Outcome, PatientDetails } from '@protocol/core/office';
import type { ReactElement } from 'react';
import { call } from '../api';
import { DESK_ZONE } from '../dates';
import { Choice, Field, textOf } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';

const ZONES = Intl.supportedValuesOf('timeZone');

/** Adds a patient, or corrects one who has not signed in. */
export default function PatientForm({ patient }: { patient?: PatientDetails }): ReactElement {
  const save = async (form: FormData): Promise<string> => {
    const email = textOf(form, 'email');
    const details = {
      email,
      displayName: textOf(form, 'displayName'),
      timezone: textOf(form, 'timezone') || undefined,
    };
    const { id, isNew } = patient
      ? await call('PATCH', `/patients/${patient.id}`, details).then(() => ({ id: patient.id, isNew: true }))
      : await call<{ id: string; isNew: boolean }>('POST', '/patients', details);
    if (!isNew) {
      throw new Error('email: A patient with this address is on the list already');
    }
    const invitation = form.has('invite')
      ? await call<Outcome>('POST', `/patients/${id}/invitation`).then(
          ({ notes }) => notes,
          ({ message }: Error) => [message],
        )
      : [];
    return [`${patient ? 'Saved' : 'Added'} ${email}`, ...invitation].join('\n');
  };
  return (
    <FormDialog title={patient ? 'Correct details' : 'Add patient'} action="Save" onSubmit={save}>
      <Field
        name="email"
        label="E-mail address"
        type="email"
        required
        defaultValue={patient?.email}
        hint="The patient signs in with it."
      />
      <Field name="displayName" label="Name" defaultValue={patient?.displayName} />
      <Field
        name="timezone"
        label="Time zone"
        suggestions={ZONES}
        defaultValue={patient?.timezone ?? ''}
        hint={`Such as ${DESK_ZONE}. If empty, the phone's is taken at the first sign-in.`}
      />
      <Choice name="invite" label="Mail an invitation that says how to open the app" />
    </FormDialog>
  );
}
