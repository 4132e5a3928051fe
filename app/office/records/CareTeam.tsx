import type { PatientDetails } from '@protocol/core/office';
import { compareWords } from '@protocol/core/order';
import type { CareTeamMember } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { Choice, Field, textOf } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { useRecordSaver } from '../parts/useRecordSaver';
import RecordList from './RecordList';

const MemberForm = ({ path, member }: { path: string; member?: CareTeamMember }): ReactElement => {
  const { saveRecord } = useRecordSaver(path, member);
  const save = async (form: FormData): Promise<string> => {
    const [name, role, phone, email] = ['name', 'role', 'phone', 'email'].map(
      (field) => textOf(form, field) || undefined,
    );
    await saveRecord({ name, role, phone, email, isPractitioner: form.has('isPractitioner') });
    return `Saved ${name}`;
  };
  return (
    <FormDialog title={member ? 'Edit member' : 'Add a member'} action="Save" onSubmit={save}>
      <div className="fields">
        <Field name="name" label="Name" required defaultValue={member?.name} />
        <Field name="role" label="Role" required defaultValue={member?.role} />
      </div>
      <div className="fields">
        <Field
          name="phone"
          label="Phone"
          type="tel"
          defaultValue={member?.phone ?? ''}
          hint="Such as +1 202 555 0100 ext. 12"
        />
        <Field name="email" label="E-mail address" type="email" defaultValue={member?.email ?? ''} />
      </div>
      <Choice
        name="isPractitioner"
        label="This is the practitioner, who is listed first"
        defaultChecked={member?.isPractitioner}
      />
    </FormDialog>
  );
};

const COLUMNS = {
  Name: ({ name, isPractitioner }: CareTeamMember): ReactElement => (
    <>
      <strong>{name}</strong> {isPractitioner && <span className="pill info">Practitioner</span>}
    </>
  ),
  Role: ({ role }: CareTeamMember): string => role,
  Phone: ({ phone }: CareTeamMember): string => phone ?? '',
  'E-mail address': ({ email }: CareTeamMember): string => email ?? '',
};

export default function CareTeam({ patient }: { patient: PatientDetails }): ReactElement {
  const path = `/patients/${patient.id}/care-team`;
  return (
    <RecordList<CareTeamMember>
      path={path}
      title="Care team"
      addLabel="Add a member"
      empty="Nobody is listed. Add someone with a phone number, so that the app can offer to call."
      removal="They leave this patient's care team, and no other."
      nameOf={({ name }) => name}
      compare={(a, b) => Number(b.isPractitioner) - Number(a.isPractitioner) || compareWords(a.name, b.name)}
      columns={COLUMNS}
      formOf={(member) => <MemberForm path={path} member={member} />}
    />
  );
}
