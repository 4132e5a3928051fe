import { Command, Option } from 'commander';

const repeated = (value: string, earlier: string[] = []): string[] => [...earlier, value];

// Every command loads this file, so the reader is imported only when it runs.
export const readMeterFileCommand = (): Command =>
  new Command('read-meter-file')
    .description("Print the readings and sensor values in a meter's export or a sheet as JSON. Nothing is stored")
    .argument('<file>', 'a CSV file or an .xlsx workbook')
    .requiredOption('--timezone <zone>', 'the zone of times that have no UTC offset')
    .addOption(new Option('--date-order <order>', 'whether the day or the month comes first').choices(['dmy', 'mdy']))
    .addOption(new Option('--unit <unit>', 'the unit of glucose values that have none').choices(['mg/dL', 'mmol/L']))
    .option('--column <role=heading>', 'what a column holds: date, time, glucose, ketone, sensor or note', repeated)
    .option('--time <[heading=]HH:mm>', 'the time of day of readings that have none', repeated)
    .option('--year <YYYY>', 'the year of the first row, if the dates have none')
    .addOption(
      new Option('--half-of-day <half>', 'when times such as 9:30 are; "both" skips them').choices([
        'am',
        'pm',
        'both',
      ]),
    )
    .option('--person <name>', 'whose rows to read, or "all", if a column may name several people')
    .option('--sheet <name>', 'the sheet to read, if several in a workbook hold readings')
    .action(async (path: string, options) => (await import('./printMeterFile')).printMeterFile(path, options));
