import { rangeText, type PatientDetails } from '@protocol/core/office';
import {
  allowedRange,
  DEFAULT_TARGETS,
  TARGETS_ID,
  type Targets as Ranges,
  type ValueRange,
} from '@protocol/core/records';
import type { ReactElement } from 'react';
import { readAll } from '../api';
import { Choice, Field, textOf } from '../parts/fields';
import { FormDialog, Opener } from '../parts/FormDialog';
import Loaded from '../parts/Loaded';
import Table from '../parts/Table';
import { useRecordSaver } from '../parts/useRecordSaver';

const RANGES = [
  { name: 'ketone', label: 'Ketones', unit: 'mmol/L', allowed: allowedRange('ketone', 'mmol/L') },
  { name: 'fastingGlucose', label: 'Fasting glucose', unit: 'mg/dL', allowed: allowedRange('glucose', 'mg/dL') },
] as const;

const rangeIn = (form: FormData, name: string): ValueRange => {
  const [min, max] = [Number(textOf(form, name)), Number(textOf(form, `${name}Max`))];
  if (min > max) {
    throw new Error(`${name}: This cannot be above the highest`);
  }
  return { min, max };
};

const TargetsForm = ({ path, targets }: { path: string; targets: Ranges }): ReactElement => {
  const { saveRecord } = useRecordSaver(path, { ...targets, id: TARGETS_ID });
  const save = async (form: FormData): Promise<string> => {
    const ranges = Object.fromEntries(RANGES.map(({ name }) => [name, rangeIn(form, name)]));
    await saveRecord({ ...ranges, higherRisk: form.has('higherRisk') });
    return 'Saved the targets';
  };
  return (
    <FormDialog title="Change targets" action="Save" onSubmit={save}>
      {RANGES.map(({ name, label, unit, allowed }) => (
        <fieldset key={name} className="fields">
          <legend>
            {label}, in {unit}
          </legend>
          <Field
            name={name}
            label="Lowest"
            type="number"
            step="any"
            required
            {...allowed}
            defaultValue={targets[name].min}
          />
          <Field
            name={`${name}Max`}
            label="Highest"
            type="number"
            step="any"
            required
            {...allowed}
            defaultValue={targets[name].max}
          />
        </fieldset>
      ))}
      <Choice
        name="higherRisk"
        label="Higher risk: advise on high ketones sooner"
        defaultChecked={targets.higherRisk}
      />
    </FormDialog>
  );
};

const rowsOf = (targets: Ranges): string[][] => [
  ...RANGES.map(({ name, label, unit }) => [label, `${rangeText(targets[name])} ${unit}`]),
  ['Higher risk', targets.higherRisk ? 'Yes: advice on high ketones comes sooner' : 'No'],
];

export default function Targets({ patient }: { patient: PatientDetails }): ReactElement {
  const path = `/patients/${patient.id}/targets`;
  return (
    <Loaded path={path} load={readAll<Ranges>}>
      {([own]) => (
        <>
          <div className="row">
            <h2 className="grow">Targets</h2>
            <Opener label="Change targets" look="main">
              <TargetsForm path={path} targets={own ?? DEFAULT_TARGETS} />
            </Opener>
          </div>
          <Table
            label="Targets"
            empty=""
            rows={rowsOf(own ?? DEFAULT_TARGETS)}
            columns={{ Target: ([label]) => label, [own ? 'For this patient' : 'The default']: ([, value]) => value }}
          />
        </>
      )}
    </Loaded>
  );
}
