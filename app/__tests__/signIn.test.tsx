import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert, BackHandler, Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';
import { launchApp, openScreen, patient, renderApp, serverRefusal, serverReply, settle } from './support';

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'clinic.test' };
const ASSERTION = { id: 'a2V5', response: { authenticatorData: 'YQ', clientDataJSON: 'Yw', signature: 'cw' } };
const ATTESTATION = { id: 'a2V5', rawId: 'a2V5', response: { clientDataJSON: 'Yw', attestationObject: 'bw' } };
// Still 9 January where the patient lives.
const STORED = { id: 'one', platform: 'ios', createdAt: '2027-01-10T02:00:00.000Z', lastUsedAt: null };

/** `replies` maps "METHOD path" to a function that gives a body or a whole reply. Any other call fails. */
const serve = (replies) =>
  jest.mocked(fetch).mockImplementation(async (url, { method }) => {
    const reply = replies[`${method} ${new URL(String(url)).pathname}`]();
    return reply instanceof Response ? reply : serverReply(reply);
  });

const bodiesPostedTo = (path) =>
  jest
    .mocked(fetch)
    .mock.calls.filter(([url, { method }]) => method === 'POST' && String(url).endsWith(path))
    .map(([, { body }]) => JSON.parse(body));

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

const answerAlert = async (label) => {
  const buttons = jest.mocked(Alert.alert).mock.lastCall[2];
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  await settle();
};

const askForCode = async (reply) => {
  serve({ 'POST /auth/code': () => reply });
  await launchApp();
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ruth@example.org');
  await press('Send code');
};

beforeEach(() => {
  jest.spyOn(Alert, 'alert').mockClear();
  jest.mocked(Passkey.isSupported).mockReturnValue(true);
});

test("a passkey signs in: the server's options reach the phone, and its answer the server", async () => {
  const grant = { token: 'token', refreshToken: 'refresh', user: patient };
  serve({ 'POST /auth/passkey/options': () => OPTIONS, 'POST /auth/passkey/verify': () => grant });
  jest.mocked(Passkey.getPlatformKey).mockResolvedValueOnce(ASSERTION);
  await launchApp();
  await press('Use a passkey');

  expect(Passkey.getPlatformKey).toHaveBeenLastCalledWith(OPTIONS);
  expect(bodiesPostedTo('/auth/passkey/verify')).toEqual([ASSERTION]);
  expect(screen.getByTestId('screen-Today')).toBeVisible();
});

test.each([
  ['UserCancelled', /^No passkey was used/],
  ['NoCredentials', /^No passkey was used/],
  ['BadConfiguration', /^Passkeys are not working/],
])('when the phone answers %s, the patient is led to a code', async (error, advice) => {
  serve({ 'POST /auth/passkey/options': () => OPTIONS });
  jest.mocked(Passkey.getPlatformKey).mockRejectedValueOnce({ error, message: 'Native words' });
  await launchApp();
  await press('Use a passkey');

  expect(screen.getByText(advice)).toHaveTextContent(/get a code/);
  expect(bodiesPostedTo('/auth/passkey/verify')).toEqual([]);
});

test('a phone without passkeys is offered none', async () => {
  jest.mocked(Passkey.isSupported).mockReturnValue(false);
  await launchApp();
  expect(screen.getByLabelText('E-mail')).toBeVisible();
  expect(screen.queryByText('Use a passkey')).toBeNull();
});

test('a passkey is added, listed, and removed after a question', async () => {
  const items = [];
  await renderApp({ user: { timezone: 'America/New_York' } });
  serve({
    'GET /me/passkeys': () => ({ items }),
    'POST /me/passkeys/options': () => OPTIONS,
    'POST /me/passkeys': () => items.push(STORED) && STORED,
    // As when the reply to an earlier try was lost.
    'DELETE /me/passkeys/one': () => items.pop() && serverRefusal(404, 'not-found'),
  });
  await openScreen('Passkeys');
  jest.mocked(Passkey.createPlatformKey).mockResolvedValueOnce(ATTESTATION);
  await press('Add a passkey');
  expect(bodiesPostedTo('/me/passkeys')).toEqual([{ credential: ATTESTATION, platform: Platform.OS }]);
  expect(screen.getByText('Added Jan 9, 2027')).toBeVisible();

  await press(/^Remove passkey/);
  await answerAlert('Keep it');
  expect(items).toHaveLength(1);
  await press(/^Remove passkey/);
  await answerAlert('Remove passkey');
  expect(screen.getByText('You have no passkey yet.')).toBeVisible();
});

test.each([
  ['CredentialAlreadyExists', /already has a passkey/],
  ['NoCreateOption', /Turn on its screen lock/],
])('when adding ends in %s, the patient is told what it means', async (error, advice) => {
  await renderApp();
  serve({ 'GET /me/passkeys': () => ({ items: [] }), 'POST /me/passkeys/options': () => OPTIONS });
  await openScreen('Passkeys');
  jest.mocked(Passkey.createPlatformKey).mockRejectedValueOnce({ error, message: 'Native words' });
  await press('Add a passkey');
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('offline, the list says so and does not look empty', async () => {
  await renderApp();
  await openScreen('Passkeys');
  expect(screen.getByText(/This needs an internet connection/)).toBeVisible();
  expect(screen.queryByText('You have no passkey yet.')).toBeNull();
});

test.each([
  [503, 'mail-failed', /^The code could not be sent/],
  [500, 'server-fault', /^Something went wrong on our side/],
])('a %i in place of a code is put in plain words', async (status, code, words) => {
  await askForCode(serverRefusal(status, code));
  expect(screen.getByText(words)).toBeVisible();
});

test("Android's back gesture leads from the code to the address", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await askForCode(serverReply());
  if (Platform.OS === 'android') await act(async () => listen.mock.lastCall[1]());
  else await press('Back');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ruth@example.org');
});
