import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildPlan } from '@protocol/core/adherence';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clinicCommand } from '../src/cli/clinic';
import { staffKeyCommand } from '../src/cli/staffKey';
import { assignWrites, findTask, stopWrites } from '../src/clinic/assignments';
import { readPlanFile } from '../src/clinic/planFile';
import { startTestServer } from './support/testServer';

const page = readFileSync(new URL('../../docs/clinic.md', import.meta.url), 'utf8');
const block = (language) => page.split('```' + language + '\n')[1].split('```')[0];

test('the commands in the manual work, and change nothing when run again', async () => {
  const server = await startTestServer({ onDisk: true });
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => {
    printed.mockRestore();
    vi.unstubAllEnvs();
    return server.stop();
  });
  vi.stubEnv('DATA_DIR', server.dataDir);
  vi.stubEnv('DATABASE_URL', server.databaseUrl);
  const files = { 'plan.csv': block('csv'), 'item.json': block('json'), 'report.pdf': '%PDF-1.4\n%%EOF\n' };
  Object.entries(files).forEach(([name, text]) => writeFileSync(join(server.dataDir, name), text));
  const run = async (line) => {
    const [, group, ...words] = line.match(/"[^"]*"|\S+/g).map((word) => word.replaceAll('"', ''));
    const args = words.map((word) => (word in files ? join(server.dataDir, word) : word));
    await (group === 'clinic' ? clinicCommand() : staffKeyCommand()).parseAsync(args, { from: 'user' });
    return printed.mock.lastCall[0];
  };

  const [first, ...lines] = block('sh').trim().split('\n');
  vi.stubEnv('STAFF_KEY', await run(/\((.+)\)/.exec(first)[1]));
  lines.push('patient-protocol clinic publish-content item.json');
  for (const line of lines) {
    await run(line);
  }
  for (const line of lines.slice(1)) {
    expect(await run(line)).toBe('Nothing to change');
  }
  const { records } = await server.signIn('pat@example.com');
  expect(await records.all('tasks')).toHaveLength(3);
  expect(await records.all('reports')).toMatchObject([{ title: 'First report', isCurrent: true }]);
  expect(await records.all('assessments')).toMatchObject([{ score: 26, subscores: { Attention: 5 } }]);

  const again = 'patient-protocol clinic record-score pat@example.com MoCA 26 --date 2025-11-03 --subscore Attention=5';
  expect(await run(again)).toBe('Nothing to change');
  await expect(run('patient-protocol clinic set-targets pat@example.com --glucose 3.9-5.5')).rejects.toThrow('mg/dL');
  writeFileSync(join(server.dataDir, 'item.json'), block('json').replace('bodyBlocks', 'body'));
  await expect(run(lines.at(-1))).rejects.toThrow('body: Unknown field');

  await run('patient-protocol clinic change pat@example.com "vitamin d3" --dose "1000 IU" --from 2099-01-01');
  await run('patient-protocol clinic assign pat@example.com Stretch --from 2099-01-01');
  await run('patient-protocol clinic stop pat@example.com Stretch --from 2099-02-01');
  const changeStopped = 'patient-protocol clinic change pat@example.com Stretch --slot evening --from 2099-03-01';
  await expect(run(changeStopped)).rejects.toThrow('stopped');
  const tasks = JSON.parse(await run('patient-protocol clinic list pat@example.com tasks'));
  expect(tasks).toContainEqual(expect.objectContaining({ dose: '1000 IU', reminderTimes: ['08:00'] }));
  expect(tasks).toContainEqual(expect.objectContaining({ title: 'Stretch', from: '2099-02-01', active: false }));
  expect(await run('patient-protocol clinic log')).toContain('front-desk\tpat@example.com\tput\ttargets/current');
  await run('patient-protocol staff-key revoke front-desk');
  await expect(run(lines[0])).rejects.toThrow('revoked');
}, 120_000);

test('a plan is read as a spreadsheet saves it', () => {
  const rows = readPlanFile(
    '\uFEFFSpring plan;;\r\n\r\nTask;Days;Time\r\nWalk;Fri to Mon;8:00:00 a.m. and 6 PM\r\n---\r\n',
  );
  expect(rows).toMatchObject([{ line: 4, details: { repeatDays: [0, 1, 5, 6], reminderTimes: ['08:00', '18:00'] } }]);
});

test.each([
  ['Title,Days\nWalk,daily\nSwim,T', 'Line 3: days'],
  ['Title,Reminders\nWalk,25:00', 'Line 2: reminders'],
  ['Title,From\nWalk,03/04/2027', 'day or month first'],
  ['Title,Dyas\nWalk,Mon', '"Dyas" is unknown'],
])('a bad plan names its cause: %j', (text, message) => {
  expect(() => readPlanFile(text)).toThrow(message);
});

const planAfter = (rows) => buildPlan(assignWrites(new Map(), rows, '2027-01-04', true).map(({ record }) => record));

test('a taper loaded again on a later day changes nothing, and a stop removes its later steps', () => {
  const rows = readPlanFile('Title,Dose,From\nZinc,30 mg,\nZinc,15 mg,2027-02-01');
  const plan = planAfter(rows);
  expect(assignWrites(plan, rows, '2027-01-20', true)).toEqual([]);
  expect(assignWrites(plan, rows, '2027-03-01', true)).toEqual([]);
  expect(stopWrites(plan, findTask(plan, 'zinc'), '2027-01-20')).toMatchObject([
    { record: { active: false } },
    { record: null },
  ]);
});

test('a task that a plan moves to another slot stays one task', () => {
  const plan = planAfter(readPlanFile('Title,Slot\nZinc,morning'));
  const writes = assignWrites(plan, readPlanFile('Title,Slot\nZinc,evening'), '2027-01-05', true);
  expect(writes).toMatchObject([{ record: { taskId: [...plan.keys()][0], slot: 'evening' } }]);
});

const reloaded = (first, second) =>
  assignWrites(
    planAfter(readPlanFile(`Title,Dose,From\n${first}`)),
    readPlanFile(`Title,Dose,From\n${second}`),
    '2027-01-20',
    true,
  ).map(({ id, record }) => `${id.slice(-10)} ${record?.dose ?? 'removed'}`);

test.each([
  ['a deleted row removes its step', 'Zinc,30,\nZinc,15,2027-02-01', 'Zinc,30,', ['2027-02-01 removed']],
  ['a step that has come stays in history', 'Zinc,30,\nZinc,15,2027-01-10', 'Zinc,15,', []],
  [
    'a postponed step moves',
    'Zinc,30,\nZinc,15,2027-02-01',
    'Zinc,30,\nZinc,15,2027-03-01',
    ['2027-02-01 removed', '2027-03-01 15'],
  ],
  [
    'a return to the present dose is kept',
    'Zinc,30,',
    'Zinc,30,2027-02-01\nZinc,15,',
    ['2027-01-20 15', '2027-02-01 30'],
  ],
])('in a plan that is loaded again, %s', (_name, first, second, expected) => {
  expect(reloaded(first, second)).toEqual(expected);
});
