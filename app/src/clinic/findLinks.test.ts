import { expect, test } from 'vitest';
import { findLinks } from './findLinks';

test.each([
  ['See https://example.org/help.', ['https://example.org/help']],
  ['Visit www.example.org (or write to help@example.org)', ['https://www.example.org', 'help@example.org']],
  ['Call 1-800-555-0100, (212) 555-0101 or 212.555.0102.', ['1-800-555-0100', '(212) 555-0101', '212.555.0102']],
  ['Ring 020 7946 0123 or +44 (0)20 7946 0124', ['020 7946 0123', '+44 (0)20 7946 0124']],
  ['Desk: 212-555-0100 ext. 12.', ['212-555-0100 ext. 12']],
  ['Take 1000-2000 IU from 2027-01-06, or 06.01.2027, at 0.5-3.0 mmol/L, +10 %', []],
  ['file:///notes.txt', []],
  ['Drink water.It helps, so rest.Call us, or see Example.Org', ['https://Example.Org']],
  ['212-555-0100 or 212-555-0100', ['212-555-0100']],
])('%s', (text, targets) => {
  expect(findLinks(text).map(({ target }) => target)).toEqual(targets);
});

test('a long address is shown by its site', () => {
  const target = 'https://example.org/help-and-support/helpline?from=app';
  expect(findLinks(target)).toEqual([{ kind: 'web', text: 'example.org/…', target }]);
});
