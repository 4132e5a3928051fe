import type { ScreenParams } from '../../../../app/src/navigation/types';
import { appModule, ensure, scene, step } from './engine';
import * as hands from './hands';
import { control, controls, expectScreen, expectText, labelOf, open, press, tap, typeIn } from './hands';
import { shared } from './libraries';
import { openedAddresses } from './reactNative';
import { textOf, viewsIn } from './views';

const [MONDAY, TODAY] = ['2027-01-04', '2027-01-06'];
const RECENTLY = { from: '2026-12-01', to: TODAY };

const replica = (): any => appModule('store/index.ts').replica;

/** For the screens that need parameters, or show more with them. */
async function sampleParams(): Promise<Partial<ScreenParams>> {
  const first = async (collection: string): Promise<{ id: string }> => ({
    id: (await replica().range(collection, RECENTLY))[0].id,
  });
  const content: { id: string; category: string }[] = await replica().range('content');
  const published = (kind: string): { id: string } => ({ id: content.find(({ category }) => category === kind)!.id });
  const [{ taskId }] = await replica().range('tasks');
  return {
    AssessmentResults: { test: 'moca' },
    Day: { date: MONDAY },
    Guide: published('guide'),
    JournalEditor: await first('journal-entries'),
    MealLog: await first('meals'),
    ReadingEditor: await first('readings'),
    ReadingEntry: { type: 'ketone' },
    Recipe: published('recipe'),
    ReportViewer: { id: (await replica().range('reports'))[0].id },
    Resource: published('resource'),
    TaskEditor: { taskId },
    TaskProgress: { taskId },
    TownHall: published('townhall'),
    Week: { monday: MONDAY },
  };
}

async function switchTo(firstPage: string): Promise<void> {
  hands.navigation().navigate('Tabs', { screen: `${firstPage}Tab` });
  await hands.settle();
  expectScreen(firstPage);
}

async function tickWhileProgressIsHidden(): Promise<void> {
  const ticks = async (): Promise<number> => (await replica().range('completions', RECENTLY)).length;
  await switchTo('Progress');
  const before = { figures: textOf(hands.screen()), ticks: await ticks() };
  await switchTo('Today');
  const box = controls('checkbox').find(({ props }) => !props.accessibilityState.checked);
  ensure(box, 'Today has nothing to tick');
  await tap(box);
  ensure((await ticks()) === before.ticks + 1, `The tick of ${labelOf(box)} was not stored`);
  const hidden = viewsIn().find(({ props }) => props.testID === 'screen-Progress');
  ensure(hidden && textOf(hidden) === before.figures, 'Progress was not frozen while hidden');
  await switchTo('Progress');
  ensure(textOf(hands.screen()) !== before.figures, 'Progress shows the figures from before the tick');
  await switchTo('Today');
}

async function saveReadingOverToday(): Promise<void> {
  const before = textOf(hands.screen());
  await open('ReadingEntry', { type: 'glucose' });
  await typeIn('91');
  await press(/^Save/);
  const readings: { value: number }[] = await replica().range('readings', { from: TODAY, to: TODAY });
  ensure(
    readings.some(({ value }) => value === 91),
    `The reading was not stored: ${textOf(hands.screen())}`,
  );
  await hands.goHome();
  ensure(textOf(hands.screen()) !== before, 'Today is as it was before the form covered it');
  expectText(/91/);
}

async function importWorkbook(): Promise<void> {
  await open('ImportReadings');
  await press(/^Choose a file/);
  await press(/^Add 4 readings/);
  expectText(/4 readings added/);
}

async function shareReport({ ReportViewer }: Partial<ScreenParams>): Promise<void> {
  await open('ReportViewer', ReportViewer);
  ensure(
    viewsIn(hands.screen()).some(({ type }) => type === 'RNCWebView'),
    'The report is not drawn',
  );
  await press(/^Share/);
  const bytes = scene.kept.files[shared[0] ?? ''] ?? [];
  ensure(String.fromCharCode(...bytes.slice(0, 4)) === '%PDF', 'The share sheet got no PDF');
}

async function callClinic(): Promise<void> {
  await open('CareTeam');
  await tap(control('button', /^Call/));
  ensure(/^tel:\+1202555010\d$/.test(openedAddresses.join()), `The dialer got "${openedAddresses}"`);
}

// The searches load their code and lists on first use.
async function search(): Promise<void> {
  await open('TimeZone');
  await typeIn('Kathmandu');
  expectText(/Nepal/);
  await open('Learn');
  await typeIn('sleeping');
  expectText(/\d match/);
}

/** These engines know every zone, so an engine's refusal is acted out to reach the fallback. */
async function useZoneFallback(): Promise<void> {
  const working = Intl.DateTimeFormat;
  Object.assign(Intl, {
    DateTimeFormat: function refuse() {
      throw new RangeError('Incorrect timeZone information provided');
    },
  });
  try {
    appModule('device/timeZoneFallback.ts').installTimeZoneFallback();
    const text = new Intl.DateTimeFormat('en-US', { timeZone: 'Asia/Kolkata', timeZoneName: 'longOffset' }).format(0);
    ensure(text.endsWith('GMT+05:30'), `The fallback gives ${text}`);
  } finally {
    Object.assign(Intl, { DateTimeFormat: working });
  }
}

export async function openedByIcon(): Promise<void> {
  await hands.mountApp();
  expectScreen('Today');
  const visit = (name: string, work: () => Promise<void>): Promise<void> =>
    step(name, () => work().finally(hands.goHome));

  const params: Record<string, object | undefined> = await sampleParams();
  const { pages, forms } = appModule('navigation/routes.ts');
  for (const name of Object.keys({ ...pages, ...forms })) await visit(name, open.bind(null, name, params[name]));

  await visit('Tick', tickWhileProgressIsHidden);
  await visit('Save a reading', saveReadingOverToday);
  await visit('Import a workbook', importWorkbook);
  await visit('Share a report', () => shareReport(params));
  await visit('Call the clinic', callClinic);
  await visit('Search', search);
  await step('Zone fallback', useZoneFallback);
}
