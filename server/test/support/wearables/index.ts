import { startGoogleStandIn } from './googleStandIn';
import { startOuraStandIn } from './ouraStandIn';

/** Both providers on loopback, with the settings that point every one of their addresses there. */
export const startStandIns = async () => {
  const [fitbit, oura] = await Promise.all([startGoogleStandIn(), startOuraStandIn()]);
  return {
    fitbit,
    oura,
    environment: { ...fitbit.environment, ...oura.environment },
    stop: () => Promise.all([fitbit.stop(), oura.stop()]),
  };
};

const redirectOf = async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('location');

/** Goes through the consent page as a phone would, and gives what comes back to the app. */
export const consent = async (patient, provider) => {
  const { body } = await patient.call('POST', `/devices/${provider}/connect`);
  return Object.fromEntries(new URL(await redirectOf(await redirectOf(body.url))).searchParams);
};

export const connect = async (patient, provider) =>
  patient.call('POST', `/devices/${provider}/complete`, await consent(patient, provider));
