import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clinicDesk } from './support/clinicDesk';

vi.setConfig({ testTimeout: 60_000 });
const desk = clinicDesk();

const page = readFileSync(new URL('../../docs/clinic.md', import.meta.url), 'utf8');
const block = (language) => page.split('```' + language + '\n')[1].split('```')[0];
const pdf = (text) => desk.save(`${text}.pdf`, `%PDF-1.4\n%${text}\n%%EOF\n`);
const recording = (name) => readFileSync(new URL(`../src/sample/sample-media/${name}`, import.meta.url));

test('the commands in the manual work, and change nothing when run again', async () => {
  onTestFinished(() => void vi.stubEnv('STAFF_KEY', desk.key));
  desk.save('plan.csv', block('csv'));
  desk.save('item.json', block('json'));
  pdf('report');
  const [first, ...lines] = block('sh').trim().split('\n');
  vi.stubEnv('STAFF_KEY', await desk.shell(/\((.+)\)/.exec(first)[1]));
  for (const line of lines) {
    await desk.shell(line);
  }
  for (const line of lines.slice(1)) {
    expect(await desk.shell(line)).toBe('Nothing to change');
  }
  const { records } = await desk.server.signIn('pat@example.com');
  expect(await records.all('tasks')).toHaveLength(3);
  expect(await records.all('reports')).toMatchObject([{ title: 'First report', isCurrent: true }]);
  expect(await records.all('assessments')).toMatchObject([{ score: 26, subscores: { Attention: 5 } }]);

  await expect(desk.run('set-targets pat@example.com --glucose 3.9-5.5')).rejects.toThrow('mg/dL');
  await desk.run('set-targets pat@example.com --glucose 70-95');
  expect(await desk.run('log')).toContain(
    'front-desk\tpat@example.com\tput\ttargets/current\tTargets, fasting glucose: 70–99 mg/dL → 70–95 mg/dL',
  );
  desk.save('item.json', block('json').replace('bodyBlocks', 'body'));
  await expect(desk.shell(lines.at(-1))).rejects.toThrow('body: Unknown field');
  await desk.shell('patient-protocol staff-key revoke front-desk');
  await expect(desk.shell(lines[0])).rejects.toThrow('revoked');
});

test('a member and a score keep the fields that are not named', async () => {
  const { run, list } = await desk.patient();
  await run('set-member Desk --role Reception --email desk@example.com --practitioner');
  expect(await run('set-member desk --phone "202 555 0100 x12"')).toBe(
    'Desk, phone: none → 202 555 0100 x12\nSaved 1 change',
  );
  expect(await list('care-team')).toMatchObject([
    { role: 'Reception', email: 'desk@example.com', isPractitioner: true },
  ]);
  await run('set-member Desk --email "" --no-practitioner');
  expect((await list('care-team')).map(({ email, isPractitioner }) => [email, isPractitioner])).toEqual([
    [undefined, false],
  ]);

  await run('record-score moca 26 --date 2026-11-03 --subscore Attention=5 Naming=3 Language=2');
  await run('record-score MoCA 27 --date 2026-11-03');
  await run('record-score MoCA 27 --date 2026-11-03 --subscore Attention=6 language=');
  expect((await list('assessments')).map(({ score, subscores }) => [score, subscores])).toEqual([
    [27, { Attention: 6, Naming: 3 }],
  ]);
});

test('the newest report is current, also after a removal', async () => {
  const { run, list } = await desk.patient();
  const current = async () => (await list('reports')).filter(({ isCurrent }) => isCurrent);
  await run(`publish-report ${pdf('new')} --type treatment --title New`);
  await run(`publish-report ${pdf('old')} --type treatment --title Old --date 2024-05-01`);
  await run(`publish-report ${pdf('mid')} --type treatment --title Mid --date 2025-05-01`);
  expect(await current()).toMatchObject([{ title: 'New' }]);
  expect(await run(`remove reports ${(await current())[0].id}`)).toContain('Report "Mid", current: no → yes');
  await run('publish-report old.pdf --current');
  expect(await current()).toMatchObject([{ title: 'Old', publishedAt: expect.stringContaining('2024-05-01') }]);
});

test('a dry run leaves no record, file or line in the log', async () => {
  const { id, run, list } = await desk.patient();
  const log = await desk.run('log');
  expect(await run(`publish-report ${pdf('dry')} --type treatment --title Dry --dry-run`)).toContain(
    'Dry run: 1 change',
  );
  expect(await run('assign Zinc --dose "15 mg" --dry-run')).toBe(
    'Zinc, from 2027-01-04: none → 15 mg, morning, daily\nDry run: 1 change, not saved',
  );
  await run('correct-patient --email other@example.com --dry-run');
  await run('remove-patient --dry-run');
  await desk.run('add-patient dry@example.com --dry-run');
  expect([await list('reports'), await list('tasks'), await desk.run('log')]).toEqual([[], [], log]);
  expect(readdirSync(join(desk.server.dataDir, 'media', id))).toEqual(['incoming']);
  expect(await desk.run('list-patients dry')).toBe('');
});

test.each([
  ['record-score moca 26.5 --date 2026-11-03', 'A MoCA score is a whole number from 0 to 30'],
  ['record-score moca 26 --date 2026-11-03 --subscore Attention=7', 'Attention in MoCA is a whole number from 0 to 6'],
  ['record-score moca 26 --date 2027-01-05', 'in the future'],
  ['record-score mmse 26 --date 2026-11-03', 'test: Use cns_vital_signs, aq21 or moca'],
  ['publish-report a.pdf --type treatment --title A --date 2027-01-05', 'in the future'],
  ['publish-report a.pdf --type treatment --title A --id nope', 'no report "nope"'],
  ['publish-report a.pdf --type cure --title A', 'type: Use treatment or prevention'],
  ['set-member Desk', 'role: This is missing'],
])('%s is refused', async (line, message) => {
  pdf('a');
  await expect((await desk.patient()).run(line)).rejects.toThrow(message);
});

test.each([
  ['assessments', { test: 'moca', score: 26.5, takenAt: '2026-11-03' }, 'whole number'],
  ['assessments', { test: 'moca', score: 26, takenAt: '2026-11-03', subscores: { Naming: 4 } }, 'from 0 to 3'],
  ['assessments', { test: 'aq21', score: 6, takenAt: '2027-01-05' }, 'in the future'],
  ['assessments', { test: 'aq21', score: '6', takenAt: '2027-01-04' }, 'score: Use a number'],
])('over HTTP too: %s %j', async (collection, record, message) => {
  const { id } = await desk.patient();
  expect(await desk.staff('PUT', `/patients/${id}/${collection}/a`, record)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(message) },
  });
});

test("a new video drops the old one's sound, unless sound comes with it", async () => {
  const item = async () => (await desk.staff('GET', '/content/talk')).body;
  desk.save('talk.json', JSON.stringify({ id: 'talk', category: 'townhall', title: 'Talk' }));
  desk.save('sound.mp3', recording('sample-town-hall.mp3'));
  const video = (extra) =>
    desk.save('video.mp4', Buffer.concat([recording('sample-town-hall.mp4'), Buffer.from(extra)]));
  await desk.run(`publish-content talk.json --video ${video('1')} --audio sound.mp3`);
  await desk.run(`publish-content talk.json --video ${video('2')} --audio sound.mp3`);
  expect((await item()).audioUrl).toMatch(/\.mp3$/);
  expect(await desk.run(`publish-content talk.json --video ${video('3')}`)).toMatch(/sound: file \S+ → none/);
  expect((await item()).audioUrl).toBeUndefined();
});
