import { dateOf, instantOf } from '@protocol/core/calendar';
import type { PatientDetails } from '@protocol/core/office';
import type { Report } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { upload, type Transfer } from '../api';
import { formatDate, publishedOn, todayIn } from '../dates';
import { Choice, Field, fileOf, textOf } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { useRecordSaver } from '../parts/useRecordSaver';
import RecordList from './RecordList';

const TYPES = { treatment: 'Treatment', prevention: 'Prevention' };

const ReportForm = ({
  patient,
  path,
  report,
}: {
  patient: PatientDetails;
  path: string;
  report?: Report;
}): ReactElement => {
  const { saveRecord } = useRecordSaver(path, report);
  const today = todayIn(patient.timezone);
  const save = async (form: FormData, transfer: Transfer): Promise<string> => {
    const [file, title] = [fileOf(form, 'file'), textOf(form, 'title')];
    await saveRecord({
      title,
      type: textOf(form, 'type'),
      publishedAt: publishedOn(textOf(form, 'publishedAt'), patient.timezone, report?.publishedAt),
      ...(form.has('isCurrent') && { isCurrent: true }),
      filePath: file ? await upload(file, transfer, patient.id) : report?.filePath,
    });
    return `Published ${title}`;
  };
  return (
    <FormDialog title={report ? 'Edit report' : 'Publish a report'} action="Publish" onSubmit={save}>
      <Field
        name="file"
        label="PDF"
        type="file"
        accept=".pdf"
        required={!report}
        hint={report && 'Choose one only to replace the PDF.'}
      />
      <Field name="title" label="Title" required defaultValue={report?.title} />
      <div className="fields">
        <Field name="type" label="Type" options={TYPES} defaultValue={report?.type} />
        <Field
          name="publishedAt"
          label="Date"
          type="date"
          required
          max={today}
          defaultValue={report ? dateOf(report.publishedAt) : today}
          hint={report ? undefined : 'The newest report becomes the current one.'}
        />
      </div>
      {report && !report.isCurrent && <Choice name="isCurrent" label="Make this the current report" />}
    </FormDialog>
  );
};

const COLUMNS = {
  Title: ({ title }: Report): ReactElement => <strong>{title}</strong>,
  Type: ({ type }: Report): string => TYPES[type],
  Date: ({ publishedAt }: Report): string => formatDate(dateOf(publishedAt)),
  Status: ({ isCurrent }: Report): ReactElement => (
    <span className={isCurrent ? 'pill info' : 'pill'}>{isCurrent ? 'Current' : 'Past'}</span>
  ),
};

export default function Reports({ patient }: { patient: PatientDetails }): ReactElement {
  const path = `/patients/${patient.id}/reports`;
  return (
    <RecordList<Report>
      path={path}
      title="Reports"
      addLabel="Publish a report"
      empty="There is no report yet. Publish the first one as a PDF."
      removal="The patient can no longer open it. If it is the current report, the newest of the others becomes current."
      nameOf={({ title }) => title}
      compare={(a, b) => instantOf(b.publishedAt) - instantOf(a.publishedAt)}
      columns={COLUMNS}
      formOf={(report) => <ReportForm patient={patient} path={path} report={report} />}
    />
  );
}
