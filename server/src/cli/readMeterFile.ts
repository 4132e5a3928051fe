import { readFile, stat } from 'node:fs/promises';
import { DATE_ORDERS } from '@protocol/core/csv';
import {
  readMeterFile,
  type MeterFileOptions,
  type MeterFileQuestion,
  type MeterFileRefusal,
} from '@protocol/core/meter-files';
import { isTimeZone } from '@protocol/core/calendar';
import { LIMITS, UNITS } from '@protocol/core/records';
import { Command, InvalidArgumentError, Option } from 'commander';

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

const print = async (path: string, options: MeterFileOptions): Promise<void> => {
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

const parseZone = (zone: string): string => {
  if (!isTimeZone(zone)) {
    throw new InvalidArgumentError('Use a time zone name such as America/New_York.');
  }
  return zone;
};

export const readMeterFileCommand = (): Command =>
  new Command('read-meter-file')
    .description("Print the readings in a meter's export as JSON. Nothing is stored")
    .argument('<file>', 'a CSV file')
    .requiredOption('--timezone <zone>', 'the zone of times that have no UTC offset', parseZone)
    .addOption(new Option('--date-order <order>', 'whether the day or the month comes first').choices(DATE_ORDERS))
    .addOption(new Option('--unit <unit>', 'the unit of glucose values that have none').choices(UNITS))
    .action(print);
