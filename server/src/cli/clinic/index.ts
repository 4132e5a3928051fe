import { Argument, Command, Option } from 'commander';
import type { BackOffice } from '../../clinic/backOffice';
import type { Published } from '../../clinic/published';
import type * as Actions from './actions';
import { withServices } from './withServices';

type Work<Subject, Args extends unknown[]> = (
  actions: typeof Actions,
) => (subject: Subject, ...args: Args) => Promise<string>;

const forOffice = <Args extends unknown[]>(pick: Work<BackOffice, Args>) =>
  function (this: Command, ...args: Args): Promise<void> {
    return withServices(async (services) => {
      const actions = await import('./actions');
      const office = (await actions.openOffice(services)).withDryRun(this.opts<{ dryRun?: boolean }>().dryRun);
      console.log(await pick(actions)(office, ...args));
    });
  };

/** An action whose first argument is a patient's e-mail address. */
const forPatient = <Args extends unknown[]>(
  pick: Work<Actions.PatientContext, Args>,
): ((this: Command, email: string, ...args: Args) => Promise<void>) =>
  forOffice(
    (actions) =>
      async (office, email: string, ...args: Args) =>
        pick(actions)(await actions.openPatient(office, email), ...args),
  );

const withFirstDay = (command: Command): Command =>
  command.option('--from <date>', "the first day, today or later (default: the patient's today)");

const withTaskOptions = (command: Command): Command =>
  withFirstDay(command)
    .option('--dose <text>', 'the amount of each dose. It makes the task a supplement')
    .option('--kind <kind>', 'routine or supplement')
    .option('--slot <slots>', 'morning, midday or evening, or a list with one for each dose (a new task: morning)')
    .option(
      '--days <days>',
      'such as Mon-Fri, "every 3 days", "5 days on, 2 off", 3x/week or "as needed" (a new task: daily)',
    )
    .option('--reminders <times>', 'such as "08:00, 6:30 PM", or none. Several doses take one each')
    .option('--doses <count>', '1 says that reminders hours apart are all for one dose')
    .option('--until <day>', 'the last day, a length such as "10 days", or none')
    .option('--instructions <text>', 'for the patient, such as "with food"');

const withAnswers = (command: Command): Command =>
  command
    .optionsGroup('Answers, if it asks (for the titles named, or for all):')
    .option('--move [titles...]', 'the dose moves to the new slot')
    .option('--replace [titles...]', 'the new days or doses take the place of the old')
    .option('--second-dose [titles...]', 'the old dose goes on as well');

const withWholePlanOptions = (command: Command): Command =>
  withAnswers(command.option('--stop-others', 'stop the assigned tasks that this plan does not have'))
    .option('--restart [titles...]', 'a stopped or finished task starts again')
    .option('--keep-stopped [titles...]', 'it does not');

const IN_SLOT = ['--in <slot>', 'one dose by its slot, or one of several tasks by its days'] as const;
const INVITE = ['--invite', 'mail how to open the app'] as const;

const collectionArgument = (): Argument =>
  new Argument('<collection>').choices(['tasks', 'reports', 'assessments', 'care-team', 'targets']);

type AddCommand = (usage: string, description: string, example?: string) => Command;

const addRosterCommands = (reading: AddCommand, changing: AddCommand): void => {
  reading('list-patients [words]', 'List the patients, or those with these words in their name or address').action(
    forOffice(({ listPatients }) => listPatients),
  );
  changing('add-patient <email>', 'Add a patient, and print their id', 'pat@example.com --timezone America/New_York')
    .option('--name <name>', 'the name that the app shows')
    .option('--timezone <zone>', "default: the phone's, from the first sign-in")
    .option(...INVITE)
    .action(forOffice(({ addPatient }) => addPatient));
  changing(
    'add-patients <file>',
    'Add the patients in a CSV with the columns Email, Name and Time zone',
    'patients.csv --invite',
  )
    .option(...INVITE)
    .action(forOffice(({ addPatients }) => addPatients));
  changing('invite <email>', 'Mail a patient how to open the app', 'pat@example.com').action(
    forPatient(({ invite }) => invite),
  );
  changing(
    'correct-patient <email>',
    'Correct a patient who has not signed in',
    'pta@example.com --email pat@example.com',
  )
    .option('--email <address>', 'the right address')
    .option('--name <name>', 'the name that the app shows')
    .option('--timezone <zone>', 'such as America/New_York')
    .action(forPatient(({ correctPatient }) => correctPatient));
  changing('remove-patient <email>', 'Remove a patient who has not signed in', 'pta@example.com').action(
    forPatient(({ removePatient }) => removePatient),
  );
};

const addPlanCommands = (changing: AddCommand): void => {
  withAnswers(
    withTaskOptions(changing('assign <email> <title>', 'Assign a task', 'pat@example.com Walk --days Mon-Fri')),
  ).action(forPatient(({ assignTask }) => assignTask));
  withTaskOptions(
    changing('change <email> <title>', 'Change a task from a date', 'pat@example.com Walk --slot evening'),
  )
    .option('--title <title>', 'a new title')
    .option(...IN_SLOT)
    .action(forPatient(({ changeTask }) => changeTask));
  withFirstDay(changing('stop <email> <title>', 'Stop a task from a date', 'pat@example.com Walk'))
    .option(...IN_SLOT)
    .action(forPatient(({ stopTask }) => stopTask));
  withWholePlanOptions(
    changing(
      'load-plan <email> <file>',
      'Assign every task in a CSV with the columns Title, Kind, Dose, Slot, Days, Reminders, Doses, From, Until and Instructions',
      'pat@example.com plan.csv',
    ).addOption(new Option('--date-order <order>', 'for dates such as 03/04/2027').choices(['dmy', 'mdy'])),
  ).action(forPatient(({ loadPlan }) => loadPlan));
  withWholePlanOptions(
    changing(
      'copy-plan <email> <other-email>',
      "Give a patient another's assigned plan",
      'new@example.com pat@example.com',
    ),
  ).action(forPatient(({ copyPlan }) => copyPlan));
};

const addRecordCommands = (reading: AddCommand, changing: AddCommand): void => {
  changing(
    'publish-report <email> <pdf>',
    'Publish a report',
    'pat@example.com a.pdf --type treatment --title "Spring"',
  )
    .option('--type <type>', 'treatment or prevention. A new report needs it')
    .option('--title <title>', 'what the patient sees. A new report needs it')
    .option('--date <date>', 'when it was published (default: now)')
    .addOption(new Option('--past', 'file it under past reports, even if it is the newest').conflicts('current'))
    .option('--current', 'make it the current report, even if it is not the newest')
    .option('--id <id>', 'replace the report with this id')
    .action(forPatient(({ publishReport }) => publishReport));
  changing(
    'record-score <email> <test> <score>',
    'Record a result of moca, aq21 or cns_vital_signs',
    'pat@example.com moca 26 --date 2026-11-03 --subscore Attention=5',
  )
    .requiredOption('--date <date>', 'when it was taken. A test has one result a day')
    .option('--subscore <name=number...>', 'one or more. "NAME=" removes one')
    .action(forPatient(({ recordScore }) => recordScore));
  changing(
    'set-member <email> <name>',
    'Add or change a care team member',
    'pat@example.com "Front desk" --role Reception',
  )
    .option('--role <role>', 'such as Physician. A new member needs it')
    .option('--phone <number>', 'such as "+1 202 555 0100 ext. 12". "" removes it')
    .option('--email <address>', 'the member\'s e-mail address. "" removes it')
    .option('--practitioner', 'list this member first')
    .option('--no-practitioner', 'take that back')
    .action(forPatient(({ setMember }) => setMember));
  changing('set-targets <email>', 'Set target ranges', 'pat@example.com --ketone 0.5-3 --glucose 70-95')
    .option('--ketone <low-high>', 'in mmol/L')
    .option('--glucose <low-high>', 'fasting, in mg/dL')
    .option('--higher-risk', 'advise on high ketones sooner')
    .option('--no-higher-risk', 'take that back')
    .action(forPatient(({ setTargets }) => setTargets));
  reading('list <email>', 'Print what the clinic published for a patient, as JSON', 'pat@example.com reports')
    .addArgument(collectionArgument())
    .action(forPatient(({ listPublished }) => listPublished));
  changing('remove <email>', 'Remove a record, by the id that "list" shows', 'pat@example.com targets current')
    .addArgument(collectionArgument())
    .argument('<id>')
    .action(
      forPatient(
        ({ outcome }) =>
          async ({ office, id }, collection: Published, recordId: string) =>
            outcome(office, await office.withdraw(id, collection, recordId)),
      ),
    );
};

const addLibraryCommands = (reading: AddCommand, changing: AddCommand): void => {
  changing('publish-content <json>', 'Publish a guide, recipe, resource or town hall', 'talk.json --video talk.mp4')
    .option('--video <file>', "a town hall's video")
    .option('--audio <file>', "a town hall's sound alone")
    .action(forOffice(({ publishContent }) => publishContent));
  reading('list-content', 'Print the library as JSON').action(
    forOffice(
      ({ LIBRARY }) =>
        async (office) =>
          JSON.stringify(await office.published(LIBRARY, 'content'), null, 2),
    ),
  );
  changing('remove-content <id>', 'Remove an item and its recordings from the library', 'evening-routine').action(
    forOffice(
      ({ LIBRARY, outcome }) =>
        async (office, id: string) =>
          outcome(office, await office.withdraw(LIBRARY, 'content', id)),
    ),
  );
};

export const clinicCommand = (): Command => {
  const clinic = new Command('clinic')
    .description('Keep the list of patients, and publish plans, reports, scores, care teams and content')
    .addHelpText('after', "\nRun these with the server's DATA_DIR and DATABASE_URL, and a staff key in STAFF_KEY.");
  const reading: AddCommand = (usage, description, example = '') =>
    clinic
      .command(usage)
      .description(description)
      .addHelpText('after', `\nExample:\n  patient-protocol clinic ${usage.split(' ')[0]} ${example}`);
  const changing: AddCommand = (...words) =>
    reading(...words).option('--dry-run', 'print old beside new, and save nothing');

  addRosterCommands(reading, changing);
  addPlanCommands(changing);
  addRecordCommands(reading, changing);
  addLibraryCommands(reading, changing);
  reading('log', "Print every change, with its key's name").action(forOffice(({ showLog }) => showLog));
  return clinic;
};
