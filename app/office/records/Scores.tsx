import { subscoresText, TEST_NAMES, type PatientDetails } from '@protocol/core/office';
import { compareText } from '@protocol/core/order';
import { parseTypedNumber } from '@protocol/core/readings';
import type { Assessment } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { formatDate, todayIn } from '../dates';
import { Field, textOf } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { useRecordSaver } from '../parts/useRecordSaver';
import RecordList from './RecordList';

const nameOf = ({ test, takenAt }: Assessment): string => `${TEST_NAMES[test]} of ${formatDate(takenAt)}`;

const subscoreOf = (line: string): [string, number] => {
  const [, name, number = ''] = /^(.+?)[\s:=]+(\S+)$/.exec(line.trim()) ?? [];
  const { value } = parseTypedNumber(number);
  if (!name || value === undefined) {
    throw new Error(`subscores: Write "${line.trim()}" as a name and a number, such as Attention 5`);
  }
  return [name, value];
};

interface FormProps {
  patient: PatientDetails;
  path: string;
  result?: Assessment;
  all: Assessment[];
}

const ScoreForm = ({ patient, path, result, all }: FormProps): ReactElement => {
  const { id, saveRecord } = useRecordSaver(path, result);
  const save = async (form: FormData): Promise<string> => {
    const [test, takenAt] = [textOf(form, 'test'), textOf(form, 'takenAt')];
    if (all.some((other) => other.id !== id && other.test === test && other.takenAt === takenAt)) {
      throw new Error('takenAt: This test has a result for that day already. Edit that one');
    }
    const lines = textOf(form, 'subscores')
      .split('\n')
      .filter((line) => line.trim());
    const subscores = lines.length > 0 ? Object.fromEntries(lines.map(subscoreOf)) : undefined;
    await saveRecord({ test, takenAt, score: Number(textOf(form, 'score')), subscores });
    return 'Saved the score';
  };
  const subscores = Object.entries(result?.subscores ?? {}).map((pair) => pair.join(' '));
  return (
    <FormDialog title={result ? 'Edit score' : 'Record a score'} action="Save" onSubmit={save}>
      <div className="fields">
        <Field name="test" label="Test" options={TEST_NAMES} defaultValue={result?.test} />
        <Field name="score" label="Score" type="number" step="any" required defaultValue={result?.score} />
        <Field
          name="takenAt"
          label="Date taken"
          type="date"
          required
          max={todayIn(patient.timezone)}
          defaultValue={result?.takenAt}
        />
      </div>
      <Field
        name="subscores"
        label="Subscores"
        lines={5}
        defaultValue={subscores.join('\n')}
        hint="Optional. One on each line, such as Attention 5."
      />
    </FormDialog>
  );
};

const COLUMNS = {
  Test: ({ test }: Assessment): ReactElement => <strong>{TEST_NAMES[test]}</strong>,
  Date: ({ takenAt }: Assessment): string => formatDate(takenAt),
  Score: ({ score }: Assessment): number => score,
  Subscores: ({ subscores }: Assessment): string => subscoresText(subscores),
};

export default function Scores({ patient }: { patient: PatientDetails }): ReactElement {
  const path = `/patients/${patient.id}/assessments`;
  return (
    <RecordList<Assessment>
      path={path}
      title="Scores"
      addLabel="Record a score"
      empty="There is no score yet. Record a result of MoCA, AQ21 or CNS Vital Signs."
      removal="It leaves the patient's results and chart."
      nameOf={nameOf}
      compare={(a, b) => compareText(b.takenAt, a.takenAt) || compareText(a.test, b.test)}
      columns={COLUMNS}
      formOf={(result, all) => <ScoreForm patient={patient} path={path} result={result} all={all} />}
    />
  );
}
