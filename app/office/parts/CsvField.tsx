import type { ReactElement } from 'react';
import { Field, fileOf } from './fields';

export const CsvField = ({ hint }: { hint: string }): ReactElement => (
  <Field
    name="csv"
    label="Spreadsheet"
    type="file"
    accept=".csv,.tsv,.txt"
    required
    hint={`Saved as “CSV UTF-8”. ${hint}`}
  />
);

/** A browser will not read a file that was changed after it was chosen. */
export const csvIn = async (form: FormData): Promise<string> =>
  (await fileOf(form, 'csv')
    ?.text()
    .catch(() => Promise.reject(new Error('csv: The file has changed. Choose it again')))) ?? '';
