import { isTimeZone, livedTimeAt } from '@protocol/core/calendar';

jest.mock('expo', () => ({}));

const NodeFormat = Intl.DateTimeFormat;

// Like Hermes on iOS: some zone names are unknown, and several Intl classes are missing.
function HermesFormat(locales?: string, options?: Intl.DateTimeFormatOptions) {
  if (['Asia/Kolkata', 'Europe/Kyiv', 'America/Nuuk'].includes(options?.timeZone ?? '')) {
    throw new RangeError('Incorrect timeZone information provided');
  }
  return new NodeFormat(locales, options);
}

beforeAll(() => {
  for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'supportedValuesOf']) {
    Reflect.deleteProperty(Intl, name);
  }
  Object.assign(Intl, { DateTimeFormat: HermesFormat });
  require('../src/device/polyfills');
});

test('plural rules work', () => {
  expect([0, 1, 2].map((count) => new Intl.PluralRules('en').select(count))).toEqual(['other', 'one', 'other']);
});

test('a zone that the engine knows is left to the engine', () => {
  expect(new Intl.DateTimeFormat('en-US', { timeZone: 'America/Denver', timeZoneName: 'longOffset' })).toBeInstanceOf(
    NodeFormat,
  );
  expect(livedTimeAt(Date.parse('2027-01-06T12:00Z'), 'America/Denver')).toBe('2027-01-06T05:00:00-07:00');
});

test.each([
  ['Asia/Kolkata', '2027-01-06T20:00Z', '2027-01-07T01:30:00+05:30'],
  ['Europe/Kyiv', '2027-01-06T12:00Z', '2027-01-06T14:00:00+02:00'],
  ['Europe/Kyiv', '2027-07-06T12:00Z', '2027-07-06T15:00:00+03:00'],
  ['America/Nuuk', '2027-01-06T12:00Z', '2027-01-06T10:00:00-02:00'],
])('%s, which the engine rejects, is right at %s', (zone, instant, lived) => {
  expect(isTimeZone(zone)).toBe(true);
  expect(livedTimeAt(Date.parse(instant), zone)).toBe(lived);
});

test('a made-up zone is still refused, and the engine still names the zone of the device', () => {
  expect(isTimeZone('Mars/Olympus')).toBe(false);
  expect(new Intl.DateTimeFormat()).toBeInstanceOf(NodeFormat);
});
