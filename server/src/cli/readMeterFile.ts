import { Command, Option } from 'commander';

// Every command loads this file, so the reader is imported only when it runs.
export const readMeterFileCommand = (): Command =>
  new Command('read-meter-file')
    .description("Print the readings in a meter's export as JSON. Nothing is stored")
    .argument('<file>', 'a CSV file')
    .requiredOption('--timezone <zone>', 'the zone of times that have no UTC offset')
    .addOption(new Option('--date-order <order>', 'whether the day or the month comes first').choices(['dmy', 'mdy']))
    .addOption(new Option('--unit <unit>', 'the unit of glucose values that have none').choices(['mg/dL', 'mmol/L']))
    .action(async (path: string, options) => (await import('./printMeterFile')).printMeterFile(path, options));
