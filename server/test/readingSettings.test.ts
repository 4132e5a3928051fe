import { afterAll, beforeAll, expect, test } from 'vitest';
import { findOrCreateAccount, readUser } from '../src/auth/accounts';
import { startTestServer } from './support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer({ environment: { EMERGENCY_NUMBER: ' 112 ' } });
});
afterAll(() => server.stop());

const unitAfter = async (email, timezone) =>
  (await readUser(server.services, await findOrCreateAccount(server.services, { email, timezone }))).glucoseUnit;

test.each([
  ['Europe/London', 'mmol/L'],
  ['America/Toronto', 'mmol/L'],
  ['Europe/Amsterdam', 'mmol/L'],
  ['Europe/Kiev', 'mmol/L'],
  ['America/Jamaica', 'mmol/L'],
  ['Africa/Nairobi', 'mmol/L'],
  ['Africa/Accra', 'mmol/L'],
  ['Europe/Brussels', 'mg/dL'],
  ['America/New_York', 'mg/dL'],
  ['UTC', 'mg/dL'],
])('an account in %s starts in %s', async (zone, unit) => {
  expect(await unitAfter(`${zone.replace('/', '.').toLowerCase()}@example.com`, zone)).toBe(unit);
});

test('an invited patient gets the unit of the first phone’s country, and keeps it abroad', async () => {
  expect(await unitAfter('invited@example.com')).toBe('mg/dL');
  expect(await unitAfter('invited@example.com', 'Australia/Sydney')).toBe('mmol/L');
  expect(await unitAfter('invited@example.com', 'America/Chicago')).toBe('mmol/L');
});

test('the app is told the emergency number, and one that cannot be dialled stops the start', async () => {
  const patient = await server.signIn();
  expect((await patient.call('GET', '/config')).body.emergencyNumber).toBe('112');
  await expect(startTestServer({ environment: { EMERGENCY_NUMBER: '999 or 112' } })).rejects.toThrow(
    /EMERGENCY_NUMBER/,
  );
});
