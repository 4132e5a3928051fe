import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import cases from '../../core/src/meter-files/samples/harder/expected.json';
import { readMeterFileCommand } from '../src/cli/readMeterFile';

const run = async (file, ...options) => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => void vi.restoreAllMocks());
  const path = fileURLToPath(new URL(`../../core/src/meter-files/samples/harder/${file}`, import.meta.url));
  await readMeterFileCommand().parseAsync([path, ...options], { from: 'user' });
  return JSON.parse(printed.mock.lastCall[0]);
};

test.each(cases.filter(({ asks }) => !asks))(
  '$file $options',
  async ({ file, timezone, options = [], readings, sensor }) => {
    expect(await run(file, '--timezone', timezone, ...options)).toMatchObject({ readings, sensor });
  },
);

test.each(cases.filter(({ asks }) => asks))('$file asks for --$asks', async ({ file, timezone, asks }) => {
  await expect(run(file, '--timezone', timezone)).rejects.toThrow(`--${asks} `);
});

test('names the options for two people and for times with no AM or PM, and follows them', async () => {
  const ask = (...options) => run('../household.csv', '--timezone', 'UTC', ...options);
  await expect(ask()).rejects.toThrow('"Navn" may name several people: "Sample A", "Sample B". Add --person NAME');
  await expect(ask('--person', 'Sample B')).rejects.toThrow('line 3 has "2026-11-23 9:30". Add --half-of-day');
  expect(await ask('--person', 'Sample B', '--half-of-day', 'pm')).toMatchObject({
    readings: [{ value: 140, measuredAt: '2026-11-23T21:30:00+00:00' }],
    skipped: [{ line: 2, reason: 'other-person' }],
  });
});

test.each([
  [['--column', 'sugar=When'], 'the role is one of'],
  [['--column', 'date=Wen'], 'There is no "Wen". Columns found: "When", "Morning number", "Weight"'],
  [['--time', '25:00'], '--time: Use a time'],
  [['--year', '25'], '--year: Use a year'],
])('%s is refused with the cause', async (options, cause) => {
  await expect(run('unknown-headings.csv', '--timezone', 'UTC', ...options)).rejects.toThrow(cause);
});
