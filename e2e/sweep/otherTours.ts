import { fileURLToPath } from 'node:url';
import { DAY_MS } from '@protocol/core/calendar';
import { fullPatient, newPatient, patientWhoCanUsePasskeys, signedOut } from './patients';
import { choose, fill, offline, see, stop, tab, upload } from './steps';

const VIDEO = fileURLToPath(new URL('../fixtures/60-seconds.webm', import.meta.url));

// Gone already if the inspection outlasted it.
const dismissBanner = ({ page }) => page.getByText('no longer ticked').evaluateAll((nodes) => nodes[0]?.click());

const expireSession = async ({ page, server }) => {
  server.advanceClock(200 * DAY_MS);
  await page.reload();
};

// The server refuses a time more than a day ahead of its own.
const turnServerClockBack = ({ server }) => server.advanceClock(-3 * DAY_MS);

export const otherTours = {
  'signing in': [
    signedOut,
    stop('SignIn, address'),
    stop('SignIn, code', fill('E-mail', 'a.patient.with.a.long.address@example.com'), 'Send code', see('We sent')),
    stop('SignIn, wrong code', fill('Code', '88888'), 'Sign in', see('Enter the six digits')),
  ],
  passkeys: [
    patientWhoCanUsePasskeys,
    stop('Passkeys, empty', tab('More'), /^Settings/, /^Passkeys/, see('You have no passkey yet')),
    stop('Passkeys, full', 'Add a passkey', see('Not used yet')),
    stop('SignIn, offering a passkey', 'Back', 'Sign out', 'Sign out now', see('Use a passkey')),
  ],
  'settings, and trouble with sync': [
    newPatient,
    stop('Settings', tab('More'), /^Settings/),
    stop('Settings + ConfirmHost', 'Delete account'),
    stop('TimeZone', 'Keep my account', /^Time zone/),
    stop('MealLog, new', 'Back', 'Back', tab('Today'), 'Meal'),
    stop('MealLog, with errors', 'Save'),
    stop('Today, with a banner', turnServerClockBack, fill('Description', 'Soup'), 'Save', see('could not be synced')),
    stop('RefusedChanges', 'Review'),
    stop('Today, expired', expireSession, see('Your sign-in has expired')),
    stop('SignInAgain', 'Sign in again'),
  ],
  'nothing published yet': [
    newPatient,
    stop('Learn, empty', tab('Learn')),
    stop('More', tab('More')),
    stop('Reports, empty', /^Reports/),
    stop('Assessments, empty', 'Back', /^Assessments/),
    stop('CareTeam, empty', 'Back', /^Care Team/),
    stop('Forums', 'Back', /^Forums/),
    stop('Devices, empty', 'Back', /^Devices/),
    stop('Journal, empty', tab('Journal')),
    stop('JournalEditor, new', 'Write an entry', 'Save'),
    stop('NewVideoEntry, empty', 'Back', 'Add a video'),
    stop('NewVideoEntry + CameraCapture, recording', 'Record a video', 'Start recording'),
    stop(
      'NewVideoEntry, chosen',
      'Stop recording',
      'Use a different video',
      'Discard video',
      upload('Choose a video', VIDEO),
      see('Use a different video'),
    ),
  ],
  'what the clinic published': [
    fullPatient,
    stop('Reports, full', tab('More'), /^Reports/),
    stop('ReportViewer', /six-month report/, see('Share')),
    stop('Assessments, full', 'Back', 'Back', /^Assessments/),
    stop('AssessmentResults', /^CNS Vital Signs/),
    stop('CareTeam, full', 'Back', 'Back', /^Care Team/),
    stop('Devices, full', 'Back', /^Devices/),
    stop('MealLog, full', tab('Today'), /^Snack/),
    stop(
      'Journal, full',
      'Back',
      tab('Journal'),
      'Add a video',
      upload('Choose a video', VIDEO),
      see('Use a different video'),
      offline,
      'Save',
    ),
    stop('JournalEditor, video', /^Video entry/),
    stop('JournalEditor, text', 'Back', /^Phosphatidylcholine/),
  ],
  'the library': [
    fullPatient,
    stop('Learn, full', tab('Learn')),
    stop('Guide', /^The overnight fast/),
    stop('Recipe', 'Back', tab('Recipes'), /^Baked salmon/),
    stop('Resource', 'Back', tab('Resources'), /^What to bring/),
    stop('Learn, no match', 'Back', fill('Search', 'salmon')),
    stop('TownHall', fill('Search', ''), tab('Town Halls'), /^Sample town hall/),
    stop('TownHall, playing', 'Play video'),
    stop('TownHall, audio only', choose('Audio only', 'switch'), 'Pause'),
    stop(
      'Today, a banner over the mini player',
      tab('Today'),
      /^Morning: /,
      choose('Vitamin D3', 'checkbox'),
      see('no longer ticked'),
    ),
    stop('TaskList, over the mini player', dismissBanner, 'All tasks'),
  ],
};
