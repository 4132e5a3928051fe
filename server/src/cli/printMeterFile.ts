import { readFile, stat } from 'node:fs/promises';
import {
  readMeterFile,
  type MeterFileOptions,
  type MeterFileQuestion,
  type MeterFileRefusal,
} from '@protocol/core/meter-files';
import { isTimeZone } from '@protocol/core/calendar';
import { LIMITS } from '@protocol/core/records';

const causeOf = (result: MeterFileQuestion | MeterFileRefusal): string => {
  if (result.status === 'not-text') {
    return 'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8"';
  }
  if (result.status === 'unknown-columns') {
    return `The file needs a date column and a glucose or ketone column. Columns found: ${result.columns.join(', ') || 'none'}`;
  }
  return result.about === 'dateOrder'
    ? `The date order is ambiguous: line ${result.line} has "${result.text}". Add --date-order dmy or --date-order mdy`
    : `The glucose unit is ambiguous: line ${result.line} has "${result.text}". Add --unit mg/dL or --unit mmol/L`;
};

export const printMeterFile = async (path: string, options: MeterFileOptions): Promise<void> => {
  if (!isTimeZone(options.timezone)) {
    throw new Error('--timezone: Use a time zone name such as America/New_York');
  }
  if ((await stat(path)).size > LIMITS.meterFileBytes) {
    throw new Error('The file is larger than 50 MB. Export a shorter period');
  }
  const result = readMeterFile(await readFile(path, 'utf8'), options);
  if (result.status !== 'read') {
    throw new Error(causeOf(result));
  }
  const { readings, skipped } = result;
  console.log(JSON.stringify({ readings, skipped }, null, 2));
  if (readings.length === 0) {
    console.error(
      skipped.some(({ reason }) => reason === 'sensor')
        ? 'No readings: the file holds sensor values, and only finger-stick readings are imported'
        : 'No readings: "skipped" gives the reason for each value that was found',
    );
  }
};
