import { expect, test } from 'vitest';
import { careTeamMemberSchema, dialledNumber } from './clinic';

test.each([
  ['(202) 555-0100', '2025550100'],
  ['+1 202 555 0100 ext. 12', '+12025550100,12'],
  ['202.555.0100 x204', '2025550100,204'],
  ['202-555-0100, Extension 7', '2025550100,7'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['(020) 7946 0000', '02079460000'],
])('%s is accepted, and dials %s', (phone, dialled) => {
  expect(careTeamMemberSchema.shape.phone.parse(phone)).toBe(phone);
  expect(dialledNumber(phone)).toBe(dialled);
});
