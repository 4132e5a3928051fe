import type { AssignedPlan, PatientDetails, PlanRequest } from '@protocol/core/office';
import type { ReactElement } from 'react';
import { nameOf } from '../patients/naming';
import { Field } from '../parts/fields';
import ReviewedDialog, { type ReviewedProps } from '../parts/ReviewedDialog';

export interface PlanProps {
  patient: PatientDetails;
  plan: AssignedPlan;
}

/** Every change carries the revision that the page shows, so one made elsewhere meanwhile is noticed. */
export const PlanDialog = (props: PlanProps & Omit<ReviewedProps<PlanRequest>, 'path'>): ReactElement => {
  const { patient, plan, title, requestOf, children } = props;
  return (
    <ReviewedDialog
      title={`${title} for ${nameOf(patient)}`}
      path={`/patients/${patient.id}/plan`}
      requestOf={async (form) => ({ ...(await requestOf(form)), revision: plan.revision })}
    >
      {children}
    </ReviewedDialog>
  );
};

interface FromProps {
  label: string;
  plan: AssignedPlan;
  onText?: (date: string) => void;
}

/** Left empty, it means the patient's today, whatever day that is when the change is saved. */
export const FromField = ({ label, plan, onText }: FromProps): ReactElement => (
  <Field name="from" label={label} type="date" min={plan.today} hint="If empty, today." onText={onText} />
);
