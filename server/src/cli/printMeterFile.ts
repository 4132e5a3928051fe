import { readFile, stat } from 'node:fs/promises';
import { isTimeZone } from '@protocol/core/calendar';
import { readTimeSpelling } from '@protocol/core/csv';
import {
  CHOSEN_ROLES,
  openMeterFile,
  readMeterFile,
  type ColumnRole,
  type MeterFileContents,
  type MeterFileOptions,
  type MeterFileQuestion,
  type MeterFileRefusal,
} from '@protocol/core/meter-files';
import { dateField, LIMITS } from '@protocol/core/records';

interface TypedOptions extends Pick<
  MeterFileOptions,
  'timezone' | 'dateOrder' | 'unit' | 'sheet' | 'halfOfDay' | 'person'
> {
  column?: string[];
  time?: string[];
  year?: string;
}

const REFUSALS: Record<MeterFileRefusal['status'], string> = {
  'not-text': 'The file is neither UTF-8 text nor an .xlsx workbook. In a spreadsheet, save it as .xlsx or "CSV UTF-8"',
  'bad-workbook': 'The file could not be read as an .xlsx workbook. Save it again as .xlsx or "CSV UTF-8"',
  'too-large': 'The file is larger than 50 MB. Export a shorter period',
  empty: 'The file has no rows of values',
};

const LACKS = {
  date: 'No column is certain to hold the date. Add --column date=HEADING, and likewise for time, glucose, ketone or sensor',
  reading: 'No column is certain to hold readings. Add --column glucose=HEADING, or ketone or sensor',
  'clear-time': 'Several columns could hold the time. Add --column time=HEADING',
};

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(', ');

const causeOf = (question: MeterFileQuestion): string => {
  switch (question.about) {
    case 'sheet':
      return `Choose one of the sheets ${quoted(question.sheets)}. Add --sheet NAME`;
    case 'columns': {
      const cause = question.lacks === 'column' ? `--column: There is no "${question.unknown}"` : LACKS[question.lacks];
      return `${cause}. Columns found: ${quoted(question.columns.map(({ name }) => name))}`;
    }
    case 'dateOrder':
      return `The date order is ambiguous: line ${question.line} has "${question.text}". Add --date-order dmy or --date-order mdy`;
    case 'unit':
      return `The glucose unit is ambiguous: line ${question.line} has "${question.text}". Add --unit mg/dL or --unit mmol/L`;
    case 'year':
      return `The dates have no year: line ${question.line} has "${question.text}". Add --year YYYY, for that row`;
    case 'halfOfDay':
      return `The times have no AM or PM: line ${question.line} has "${question.text}". Add --half-of-day am or --half-of-day pm, or both to skip such times`;
    case 'person':
      return `"${question.column}" may name several people: ${quoted(question.names)}. Add --person NAME, or --person all if every row is one person's`;
    case 'times': {
      const options = question.slots.map(({ name }) =>
        name && question.slots.length > 1 ? `--time "${name}=HH:mm"` : '--time HH:mm',
      );
      const columns = new Set(question.slots.flatMap((slot) => slot.columns));
      return `The file gives no time of day for ${quoted([...columns])}. Add ${options.join(' ')}`;
    }
  }
};

const parseColumn = (typed: string): [string, ColumnRole] => {
  const [, word = '', heading] = /^([^=]*)=(.+)$/s.exec(typed) ?? [];
  const role = CHOSEN_ROLES.find((each) => each === word.trim().toLowerCase());
  if (!role || !heading) {
    throw new Error(`--column: Use ROLE=HEADING, where the role is one of ${CHOSEN_ROLES.join(', ')}`);
  }
  return [heading, role];
};

const parseTime = (typed: string): [string, string] => {
  const split = typed.lastIndexOf('=');
  const spelled = readTimeSpelling(typed.slice(split + 1));
  if (!spelled || spelled.offset !== undefined) {
    throw new Error('--time: Use a time such as 07:00, or HEADING=07:00 for one column');
  }
  return [typed.slice(0, Math.max(0, split)), spelled.time.slice(0, 5)];
};

const parseOptions = ({ column, time, year, ...options }: TypedOptions): MeterFileOptions => {
  if (!isTimeZone(options.timezone)) {
    throw new Error('--timezone: Use a time zone name such as America/New_York');
  }
  if (year !== undefined && !dateField.safeParse(`${year}-01-01`).success) {
    throw new Error('--year: Use a year from 2000 to 2100');
  }
  return {
    ...options,
    columns: column && Object.fromEntries(column.map(parseColumn)),
    times: time && Object.fromEntries(time.map(parseTime)),
    year: year === undefined ? undefined : Number(year),
  };
};

const remarksOn = ({ readings, sensor, skipped, columns }: MeterFileContents): string[] => {
  const ignored = columns.filter(({ role, samples }) => role === 'ignored' && samples.length > 0);
  const remarks = ignored.length > 0 ? [`Columns ignored: ${quoted(ignored.map(({ name }) => name))}`] : [];
  if (readings.length + sensor.length === 0) {
    const undated = skipped.find(({ reason }) => reason === 'bad-date');
    remarks.push(
      undated
        ? `No readings: dates must be clear and from 2000 to 2100, and line ${undated.line} has "${undated.text}"`
        : 'No readings: "skipped" gives the reason for each value that was found',
    );
  }
  return remarks;
};

export const printMeterFile = async (path: string, typed: TypedOptions): Promise<void> => {
  const options = parseOptions(typed);
  if ((await stat(path)).size > LIMITS.meterFileBytes) {
    throw new Error(REFUSALS['too-large']);
  }
  const opened = await openMeterFile(await readFile(path));
  const result = Array.isArray(opened) ? readMeterFile(opened, options) : opened;
  if (result.status !== 'read') {
    throw new Error(result.status === 'question' ? causeOf(result) : REFUSALS[result.status]);
  }
  const { readings, sensor, skipped } = result;
  console.log(JSON.stringify({ readings, sensor, skipped }, null, 2));
  remarksOn(result).forEach((remark) => console.error(remark));
};
