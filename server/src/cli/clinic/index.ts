import { Argument, Command, Option } from 'commander';
import type { BackOffice, Published } from '../../clinic/backOffice';
import type * as Actions from './actions';
import { withServices } from './withServices';

const run = (work: (actions: typeof Actions, office: BackOffice) => Promise<string>): Promise<void> =>
  withServices(async (services) => {
    const actions = await import('./actions');
    console.log(await work(actions, await actions.openOffice(services)));
  });

/** An action whose first argument is a patient's e-mail address. */
const forPatient =
  <Rest extends unknown[]>(
    pick: (actions: typeof Actions) => (patient: Actions.PatientContext, ...rest: Rest) => Promise<string>,
  ) =>
  (email: string, ...rest: Rest): Promise<void> =>
    run(async (actions, office) => pick(actions)(await actions.openPatient(office, email), ...rest));

const withFirstDay = (command: Command): Command =>
  command.option('--from <date>', "the first day, today or later (default: the patient's today)");

const withTaskOptions = (command: Command): Command =>
  withFirstDay(command)
    .option('--dose <text>', 'makes it a supplement')
    .option('--kind <kind>', 'routine or supplement')
    .option('--slot <slot>', 'morning, midday or evening (a new task: morning)')
    .option('--days <days>', 'daily, Mon-Fri or "Mon, Wed, Fri" (a new task: daily)')
    .option('--reminders <times>', 'up to six, such as "08:00, 6:30 PM", or none');

const asJson = (records: object[]): string => JSON.stringify(records, null, 2);

const IN_SLOT = ['--in <slot>', 'which task, if several have this title'] as const;

const collectionArgument = (): Argument =>
  new Argument('<collection>').choices(['tasks', 'reports', 'assessments', 'care-team', 'targets']);

export const clinicCommand = (): Command => {
  const clinic = new Command('clinic')
    .description('Publish plans, reports, scores, care teams and content')
    .addHelpText('after', "\nRun these with the server's DATA_DIR and DATABASE_URL, and a staff key in STAFF_KEY.");
  const add = (usage: string, description: string, example = ''): Command =>
    clinic
      .command(usage)
      .description(description)
      .addHelpText('after', `\nExample:\n  patient-protocol clinic ${usage.split(' ')[0]} ${example}`);

  add('add-patient <email>', 'Add a patient, and print their id', 'pat@example.com --timezone America/New_York')
    .option('--name <name>', 'the name that the app shows')
    .option('--timezone <zone>', "default: UTC, then the phone's from the first sign-in")
    .action((email: string, options) => run(({ addPatient }, office) => addPatient(office, email, options)));
  withTaskOptions(add('assign <email> <title>', 'Assign a task', 'pat@example.com Walk --days Mon-Fri')).action(
    forPatient(({ assignTask }) => assignTask),
  );
  withTaskOptions(add('change <email> <title>', 'Change a task from a date', 'pat@example.com Walk --slot evening'))
    .option(...IN_SLOT)
    .action(forPatient(({ changeTask }) => changeTask));
  withFirstDay(add('stop <email> <title>', 'Stop a task from a date', 'pat@example.com Walk'))
    .option(...IN_SLOT)
    .action(forPatient(({ stopTask }) => stopTask));
  add(
    'load-plan <email> <file>',
    'Assign every task in a CSV with the columns Title, Kind, Dose, Slot, Days, Reminders and From',
    'pat@example.com plan.csv',
  )
    .addOption(new Option('--date-order <order>', 'for dates such as 03/04/2027').choices(['dmy', 'mdy']))
    .option('--stop-others', 'stop the assigned tasks that the file does not have')
    .action(forPatient(({ loadPlan }) => loadPlan));
  add('publish-report <email> <pdf>', 'Publish a report', 'pat@example.com a.pdf --type treatment --title "Spring"')
    .requiredOption('--type <type>', 'treatment or prevention')
    .requiredOption('--title <title>', 'what the patient sees')
    .option('--date <date>', 'when it was published (default: now)')
    .option('--past', 'file it under past reports. Otherwise a new report becomes the current one')
    .option('--current', 'make an earlier report the current one again')
    .option('--id <id>', 'replace the report with this id')
    .action(forPatient(({ publishReport }) => publishReport));
  add(
    'record-score <email> <test> <score>',
    'Record a result of moca, aq21 or cns_vital_signs',
    'pat@example.com moca 26 --date 2026-11-03 --subscore Attention=5',
  )
    .requiredOption('--date <date>', 'when it was taken. A test has one result a day')
    .option('--subscore <name=number...>', 'one or more')
    .action(forPatient(({ recordScore }) => recordScore));
  add('set-member <email> <name>', 'Add or replace a care team member', 'pat@example.com "Front desk" --role Reception')
    .requiredOption('--role <role>', 'such as Physician')
    .option('--phone <number>', "the member's phone number")
    .option('--email <address>', "the member's e-mail address")
    .option('--practitioner', 'list this member first')
    .action(forPatient(({ setMember }) => setMember));
  add('set-targets <email>', 'Set target ranges', 'pat@example.com --ketone 0.5-3 --glucose 70-95')
    .option('--ketone <low-high>', 'in mmol/L')
    .option('--glucose <low-high>', 'fasting, in mg/dL')
    .option('--higher-risk', 'advise on high ketones sooner')
    .option('--no-higher-risk', 'take that back')
    .action(forPatient(({ setTargets }) => setTargets));
  add('list <email>', 'Print what the clinic published for a patient, as JSON', 'pat@example.com reports')
    .addArgument(collectionArgument())
    .action(
      forPatient(
        () =>
          async ({ office, id }, collection: Published) =>
            asJson(await office.published(id, collection)),
      ),
    );
  add('remove <email>', 'Remove a record, by the id that "list" shows', 'pat@example.com reports 1f0c9a7be2d4c655')
    .addArgument(collectionArgument())
    .argument('<id>')
    .action(
      forPatient(
        ({ outcome }) =>
          async ({ office, id }, collection: Published, recordId: string) =>
            outcome(await office.withdraw(id, collection, recordId)),
      ),
    );
  add('publish-content <json>', 'Publish a guide, recipe, resource or town hall', 'talk.json --video talk.mp4')
    .option('--video <file>', "a town hall's video")
    .option('--audio <file>', "a town hall's sound alone")
    .action((path: string, options) => run(({ publishContent }, office) => publishContent(office, path, options)));
  add('list-content', 'Print the library as JSON').action(() =>
    run(async ({ LIBRARY }, office) => asJson(await office.published(LIBRARY, 'content'))),
  );
  add('remove-content <id>', 'Remove an item and its recordings from the library', 'evening-routine').action(
    (id: string) => run(async ({ LIBRARY, outcome }, office) => outcome(await office.withdraw(LIBRARY, 'content', id))),
  );
  add('log', "Print every change, with its key's name").action(() => run(({ showLog }, office) => showLog(office)));
  return clinic;
};
