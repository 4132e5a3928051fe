import { buildPlan, itemIdOf } from '@protocol/core/adherence';
import { stepText } from '@protocol/core/office';
import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { readPlanFile } from '../src/clinic/plan/planFile';
import { daysText } from '../src/clinic/plan/matchRows';
import { parseDays } from '../src/clinic/plan/spellings';
import { clinicDesk } from './support/clinicDesk';

vi.setConfig({ testTimeout: 60_000 });
const desk = clinicDesk();

const goTo = (date) => vi.setSystemTime(`${date}T17:00:00Z`);
let pat;
beforeEach(async () => {
  goTo('2027-01-04');
  pat = await desk.patient();
});

/** Each dose's steps, as "01-04 30 mg, morning, daily". */
const doses = async (patient = pat) =>
  [...buildPlan(await patient.list('tasks')).values()]
    .map((versions) => versions.map((version) => `${version.from.slice(5)} ${stepText(version)}`).join(' | '))
    .sort();
const itemCount = async () => new Set((await pat.list('tasks')).map(itemIdOf)).size;

const TAPER = 'Title,Dose,From\nZinc,30 mg,\nZinc,15 mg,2027-02-01';

test('a task that starts later still does after a change', async () => {
  await pat.run('assign Zinc --dose "30 mg" --from 2027-03-01');
  await pat.run('change Zinc --reminders 08:00');
  expect(await doses()).toEqual(['03-01 30 mg, morning, daily, reminder 08:00']);
});

test("a change reaches a taper's later steps, which keep their own amounts", async () => {
  await pat.load(TAPER);
  await pat.run('change Zinc --reminders 08:00 --from 2027-01-20');
  expect(await pat.run('change Zinc --days Mon-Wed --dose "25 mg"')).toContain(
    'Zinc, from 2027-02-01: 15 mg, morning, daily, reminder 08:00 → 15 mg, morning, Mon, Tue, Wed, reminder 08:00',
  );
  expect(await doses()).toEqual([
    '01-04 25 mg, morning, Mon, Tue, Wed | 01-20 25 mg, morning, Mon, Tue, Wed, reminder 08:00 | 02-01 15 mg, morning, Mon, Tue, Wed, reminder 08:00',
  ]);
});

test.each([
  ['--move', ['01-04 200 mg, morning, daily | 01-05 200 mg, evening, daily']],
  ['--stop-others', ['01-04 200 mg, morning, daily | 01-05 200 mg, evening, daily']],
  ['--second-dose magnesium', ['01-04 200 mg, morning, daily', '01-05 200 mg, evening, daily']],
])('a dose in another slot is refused until told what it is: %s', async (answer, expected) => {
  await pat.run('assign Magnesium --dose "200 mg"');
  goTo('2027-01-05');
  const csv = 'Title,Dose,Slot\nMagnesium,200 mg,evening\n';
  await expect(pat.load(csv)).rejects.toThrow(/--move "Magnesium"[^]*--second-dose "Magnesium"/);
  await expect(pat.load(csv, '--move Zinc')).rejects.toThrow('Nothing was saved');
  await pat.load(csv, answer);
  expect((await doses()).map((text) => text.replace(/ \| 01-05 200 mg, morning, daily$/, ''))).toEqual(expected);
  expect(await itemCount()).toBe(1);
  expect(await pat.load(csv)).toMatch(/Nothing to change$/);
});

test('a stopped task and a finished course start again only when told to', async () => {
  const csv = 'Title,Dose,Until\nZinc,30 mg,\nIron,10 mg,10 days';
  await pat.load(csv);
  goTo('2027-01-08');
  expect(await pat.load(csv)).toBe('Nothing to change');
  await pat.run('stop Zinc');
  await expect(pat.load(csv)).rejects.toThrow('Zinc is stopped from 2027-01-08');
  expect(await pat.load(csv, '--keep-stopped')).toBe(
    'Zinc is stopped from 2027-01-08, and stays so\nNothing to change',
  );
  goTo('2027-01-14');
  await expect(pat.load(csv, '--restart Zinc')).rejects.toThrow('Iron finished on 2027-01-13');
  expect(await pat.load(csv, '--restart Zinc --keep-stopped')).toContain('Zinc, from 2027-01-14: stopped → 30 mg');
});

test('other days for a task replace its days only when told to', async () => {
  await pat.run('assign Zinc --dose "30 mg" --days Mon --reminders 08:00');
  await expect(pat.run('assign Zinc --days Thu')).rejects.toThrow('already due on other days (Mon)');
  await pat.run('assign Zinc --dose "15 mg" --days Thu --second-dose');
  await pat.run('change Zinc --in Thu --days Fri');
  expect(await doses()).toEqual(['01-04 15 mg, morning, Fri', '01-04 30 mg, morning, Mon, reminder 08:00']);
  await pat.run('stop Zinc --in Fri');
  await pat.run('assign Zinc --days Tue --replace');
  expect(await doses()).toEqual(['01-04 30 mg, morning, Tue, reminder 08:00', '01-04 stopped']);
});

test('the doses of an item are changed and stopped together', async () => {
  await pat.load(
    'Title,Dose,Slot,Days,Reminders,Instructions,Staff notes\nZinc,5 mg,"Evening, Morning",qod,"00:30, 08:00",,Costly\nzinc,2 mg,noon,every other day,,With food,',
  );
  expect(new Set((await pat.list('tasks')).map(({ itemId }) => itemId))).toEqual(new Set([expect.any(String)]));
  await expect(pat.run('change Zinc --dose "1 mg"')).rejects.toThrow('differ');
  await expect(pat.run('change Zinc --slot evening')).rejects.toThrow('has 3 doses');
  await pat.run('change Zinc --in midday --dose "1 mg" --until 2027-01-30');
  expect(await doses()).toEqual([
    '01-04 1 mg, midday, every other day, until 2027-01-30, "With food"',
    '01-04 5 mg, evening, every other day, reminder 00:30, until 2027-01-30, "With food"',
    '01-04 5 mg, morning, every other day, reminder 08:00, until 2027-01-30, "With food"',
  ]);
  goTo('2027-01-07');
  await pat.run('change Zinc --days "every 3 days"');
  expect(new Set((await pat.list('tasks')).map(({ schedule }) => schedule.anchor))).toEqual(new Set(['2027-01-04']));
  expect((await pat.run('stop Zinc')).match(/→ stopped/g)).toHaveLength(3);
});

test.each([
  ['--doses 1', ['01-04 5 mg, morning, daily, reminder 08:00 and 20:00 (one dose)']],
  [
    '--slot "morning, evening"',
    ['01-04 5 mg, evening, daily, reminder 20:00', '01-04 5 mg, morning, daily, reminder 08:00'],
  ],
])('a stored task with reminders far apart is asked about until it is answered: %s', async (answer, expected) => {
  const task = {
    kind: 'supplement',
    title: 'Zinc',
    dose: '5 mg',
    repeatDays: [0, 1, 2, 3, 4, 5, 6],
    reminderTimes: ['08:00', '20:00'],
  };
  await desk.staff('PUT', `/patients/${pat.id}/tasks/zinc:2027-01-04`, task);
  expect(await pat.run('assign Walk --dry-run')).toContain('could be one dose or several');
  expect(await pat.run(`change Zinc ${answer}`)).not.toContain('could be');
  expect([await doses(), await itemCount()]).toEqual([expected, 1]);
});

test('a step from two doses to one is asked about', async () => {
  const csv = 'Title,Dose,Slot,From\nZinc,5 mg,Morning and Evening,\nZinc,5 mg,Morning,2027-02-01';
  await expect(pat.load(csv)).rejects.toThrow('no evening dose from 2027-02-01');
  await pat.load(csv, '--replace');
  expect(await doses()).toEqual(['01-04 5 mg, evening, daily | 02-01 stopped', '01-04 5 mg, morning, daily']);
  expect(await pat.load(csv)).toMatch(/Nothing to change$/);
});

test('a taper loaded again on a later day changes nothing, and a stop removes its later steps', async () => {
  await pat.load(TAPER);
  for (const date of ['2027-03-01', '2027-01-20']) {
    goTo(date);
    expect(await pat.load(TAPER)).toBe('Nothing to change');
  }
  await pat.run('stop zinc');
  expect(await doses()).toEqual(['01-04 30 mg, morning, daily | 01-20 stopped']);
  await expect(pat.run('change Zinc --slot evening')).rejects.toThrow('stopped');
});

test.each([
  ['a deleted row removes its step', 'Zinc,30,\nZinc,15,2027-02-01', 'Zinc,30,', '01-04 30'],
  ['a step that has come stays in history', 'Zinc,30,\nZinc,15,2027-01-10', 'Zinc,15,', '01-04 30 | 01-10 15'],
  ['a postponed step moves', 'Zinc,30,\nZinc,15,2027-02-01', 'Zinc,30,\nZinc,15,2027-03-01', '01-04 30 | 03-01 15'],
  ['a postponed start moves', 'Zinc,30,2027-02-01', 'Zinc,30,2027-03-01', '03-01 30'],
  [
    'a return to the present dose is kept',
    'Zinc,30,',
    'Zinc,30,2027-02-01\nZinc,15,',
    '01-04 30 | 01-20 15 | 02-01 30',
  ],
])('in a plan that is loaded again, %s', async (_name, first, second, expected) => {
  await pat.load(`Title,Dose,From\n${first}`);
  goTo('2027-01-20');
  await pat.load(`Title,Dose,From\n${second}`);
  expect((await doses()).join().replaceAll(', morning, daily', '')).toBe(expected);
});

test('a planned stop, a column that the file lacks and a task that it lacks all stay', async () => {
  await pat.run('assign Zinc --dose "30 mg" --reminders 08:00');
  await pat.run('assign Walk');
  await pat.run('stop Zinc --from 2027-02-01');
  expect(await pat.load('Title,Dose\nZinc,15 mg')).toContain('still assigned: Walk');
  expect(await doses()).toEqual([
    '01-04 15 mg, morning, daily, reminder 08:00 | 02-01 stopped',
    '01-04 routine, morning, daily',
  ]);
});

test("a copy has the other patient's assigned plan, and none of their own tasks", async () => {
  await pat.load(`${TAPER.replace('From', 'From,Slot,Days')}\nIron,9 mg,,"am, pm","5 days on, 2 off"`);
  const own = { kind: 'routine', title: 'Private', repeatDays: [1] };
  await (await desk.server.signIn(pat.email)).call('PUT', '/tasks/mine:2027-01-04', own);
  const other = await desk.patient();
  await other.run(`copy-plan ${pat.email}`);
  expect(await doses(other)).toEqual(await doses());
  expect(await doses(other)).toHaveLength(3);
});

test('a change to a plan that someone else has changed is refused', async () => {
  const path = `/patients/${pat.id}/plan`;
  const { revision } = (await desk.staff('GET', path)).body;
  const assign = (title) => desk.staff('POST', path, { action: 'assign', rows: [{ title }], revision });
  expect([(await assign('Walk')).status, (await assign('Swim')).status]).toEqual([200, 409]);
  expect(await doses()).toHaveLength(1);
});

test('any plan that is accepted changes nothing when it is loaded again', async () => {
  const row = fc.tuple(
    fc.constantFrom('Zinc', 'Iron'),
    fc.constantFrom('1 mg', '2 mg'),
    fc.constantFrom('am', 'pm', 'am/pm'),
    fc.constantFrom('daily', 'Mon', 'qod'),
    fc.constantFrom('', '', '2027-02-01'),
  );
  const plan = fc.uniqueArray(row, {
    minLength: 1,
    maxLength: 4,
    selector: ([title, , , days, from]) => title + days + from,
  });
  const answer = fc.constantFrom(['move', 'replace'], ['second-dose']);
  await fc.assert(
    fc.asyncProperty(plan, plan, answer, async (first, second, said) => {
      const { id } = await desk.patient();
      const load = async (rows) => {
        const csv = ['Title,Dose,Slot,Days,From', ...rows].join('\n');
        const answers = [...said, 'restart'].map((each) => ({ answer: each }));
        return (await desk.staff('POST', `/patients/${id}/plan`, { action: 'load', csv, answers })).body;
      };
      await load(first);
      expect(await load(second)).toHaveProperty('changes');
      expect((await load(second)).changes).toEqual([]);
    }),
    { numRuns: Number(process.env.PLAN_RUNS ?? 25) },
  );
});

test('a plan is read as a spreadsheet saves it', () => {
  const rows = readPlanFile(
    '\uFEFFSpring plan;;\r\n\r\nTask;Days;Time;Notes\r\nWalk;Fri to Mon;8:00:00 a.m. and 9 AM;\r\n---\r\n',
  );
  expect(rows).toMatchObject([
    { place: 'Line 4', days: { repeatDays: [0, 1, 5, 6] }, reminderTimes: ['08:00', '09:00'] },
  ]);
});

test.each([
  [
    'every other day',
    ['Every other day', 'alternate days', 'QOD', 'every 2nd day', 'every two days', '1 day on 1 day off'],
  ],
  ['every 3 days', ['every third day', 'q3d', 'Every 3 Days.']],
  ['5 days on, 2 off', ['5 days on, 2 days off', '5 on/2 off', 'five on, two off', '5on 2off']],
  ['21 days on, 7 off', ['3 weeks on, 1 week off']],
  ['3 times a week', ['3x/week', '3 x per week', 'three times a week', '3x weekly', '3×/wk', '3 days a week']],
  ['2 times a week', ['twice a week', 'twice weekly']],
  ['once a week', ['weekly']],
  ['as needed', ['PRN', 'p.r.n.', 'As-needed', 'when required']],
  ['daily', ['', 'every day', 'once a day', 'every 1 day']],
  ['Mon, Thu', ['every Monday and Thursday', 'Mon/Thu']],
])('the days "%s" are read as people spell them', (meant, spellings) => {
  expect([meant, ...spellings].map((text) => daysText(parseDays(text)))).toEqual(
    [meant, ...spellings].map(() => meant),
  );
});

test.each([
  ['Title,Days\nWalk,daily\nSwim,T', 'Line 3: days'],
  ['Title,Days\nZinc,twice daily', 'name a slot for each dose'],
  ['Title,Days\nZinc,9x/week', 'from 1 to 7'],
  ['Title,Reminders\nWalk,25:00', 'Line 2: reminders'],
  ['Title,From\nWalk,03/04/2027', 'day or month first'],
  ['Title,From\nWalk,2027-01-03', 'Line 2: from: 2027-01-03 has passed'],
  ['Title,Until\nWalk,2027-01-03', 'Line 2: until'],
  ['Title,Dyas\nWalk,Mon', '"Dyas" is unknown'],
  ['Title,Dose\nZinc,5 mg\nZinc,9 mg', 'Line 3: title: Line 2 has the same'],
  ['Title,Slot,Until\nZinc,am,10 days\nZinc,pm,', 'Line 3: until'],
  ['Title,Notes\nZinc,Stop 7 days before surgery', /"Instructions".*"Staff notes"/],
  ['Title,Slot,Reminders\nZinc,am/pm,08:00', 'Line 2: reminders: 2 doses take one reminder each'],
  [`Title${'\nZinc'.repeat(201)}`, 'over 200 doses and steps'],
  ['Title,Doses\nZinc,2', 'Name a slot for each dose'],
  ['Title,Reminders\nZinc,08:00 20:00', /Line 2: reminders: Zinc.*"morning, evening".*Doses to 1/],
])('a bad plan names its cause, and saves nothing: %#', async (text, message) => {
  await expect(pat.load(text)).rejects.toThrow(message);
  expect(await doses()).toEqual([]);
});

test('with no first day given, a later start and the steps of a taper stay', async () => {
  await pat.load(`${TAPER}\nIron,10 mg,2027-03-01`);
  const printed = await pat.load('Title,Instructions\nZinc,With food\nIron,');
  expect(printed).toMatch(/Zinc \(morning\) still has a step from 2027-02-01\nIron \(morning\) still starts on/);
  await pat.run('assign Iron --slot morning,evening --dose "5 mg"');
  expect(await doses()).toEqual([
    '01-04 30 mg, morning, daily, "With food" | 02-01 15 mg, morning, daily, "With food"',
    '03-01 5 mg, evening, daily',
    '03-01 5 mg, morning, daily',
  ]);
  expect(await pat.run('assign Iron --slot morning --from 2027-01-04')).toContain('from 2027-01-04: none → 5 mg');
});

test('of two doses in one slot, a row means the one with its reminder', async () => {
  await pat.load('Title,Dose,Reminders\nZinc,10 mg,07:00\nZinc,20 mg,10:00');
  await pat.load('Title,Dose,Reminders\nZinc,25 mg,10:00');
  await pat.load('Title,Dose,Reminders\nZinc,15 mg,07:00');
  expect(await doses()).toEqual([
    '01-04 15 mg, morning, daily, reminder 07:00',
    '01-04 25 mg, morning, daily, reminder 10:00',
  ]);
});

test('an amount with no slot is refused where it could mean either dose', async () => {
  await pat.run('assign Zinc --dose "20 mg" --slot morning,evening');
  await expect(pat.run('assign Zinc --dose "10 mg"')).rejects.toThrow('or "morning, evening" for all');
  await expect(pat.load('Title,Dose\nZinc,10 mg')).rejects.toThrow('Line 2: slot: Zinc has several doses');
});

test('a later row on other weekdays is not taken for a step without asking', async () => {
  const csv = 'Title,Dose,Days,From\nZinc,10 mg,Mon,\nZinc,20 mg,Thu,2027-01-11';
  await expect(pat.load(csv)).rejects.toThrow('Zinc is already due on other days (Mon)');
  await pat.load(csv, '--second-dose');
  goTo('2027-01-20');
  expect(await pat.load(csv, '--stop-others')).toBe('Nothing to change');
  expect(await doses()).toEqual(['01-04 10 mg, morning, Mon', '01-11 20 mg, morning, Thu']);
});

test('a row that is left out is named', async () => {
  expect(await pat.load('Title,Dose,From\nZinc,30 mg,\nZinc,15 mg,2027-01-04')).toContain('Line 2 is left out');
});

test('a task that starts again keeps its amount and days, but not its last day', async () => {
  await pat.run('assign Iron --dose "10 mg" --days Mon --until 2027-03-01');
  await pat.run('stop Iron --from 2027-01-10');
  expect(await pat.run('change Iron --until 2027-04-01')).toContain('is stopped from 2027-01-10, and stays so');
  expect(await pat.run('assign Iron --from 2027-02-01')).toContain('stopped → 10 mg, morning, Mon\n');
});

test('a step that an earlier last day removes reads as finished', async () => {
  await pat.load(TAPER);
  expect(await pat.run('change Zinc --until 2027-01-20')).toContain('15 mg, morning, daily → finished on 2027-01-20');
});

test('a new title cannot make two tasks that nobody can tell apart', async () => {
  await pat.load('Title,Dose\nZinc,10 mg\nIron,5 mg');
  await expect(pat.run('change Iron --title zinc')).rejects.toThrow('Zinc is in the morning routine already');
});

test('a sheet as a desk keeps it gives the plan, or says what is wrong', async () => {
  await expect(pat.load('Title,Dose\nEVENING,\nMelatonin,1 mg')).rejects.toThrow('Line 2: "EVENING" looks like a');
  await expect(pat.load('Title,Days\nZinc,8x/week')).rejects.toThrow('Line 2: days: Use a whole number from 1 to 7');
  const printed = await pat.load('Supplement,Dose,When,Time\nMelatonin,1 mg,Before bed,9:00');
  expect(printed).toContain('Check Melatonin: it is in the evening routine, but its reminder is at 09:00');
});

test('a zone that a patient on the list gains is named, once', async () => {
  const { email } = await desk.patient(null);
  const add = () => desk.run(`add-patients ${desk.save('list.csv', `Email,Time zone\n${email},Europe/Paris`)}`);
  expect(await add()).toContain(`${email}, time zone: none → Europe/Paris`);
  expect(await add()).toContain('On the list already');
});
