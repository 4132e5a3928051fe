import type { DoseNotice } from '../../../../app/src/device/notifications.types';
import { appModule, emit, ensure, host, scene, step } from './engine';
import { expectScreen, mountApp, settle } from './hands';
import { shown } from './libraries';
import { moveApp } from './reactNative';
import { pass } from './time';
import { viewsIn } from './views';

const ACTION_PRESS = 2;

/** Presses "All done" on the first reminder that the earlier start left with the system. */
async function pressAllDone(): Promise<void> {
  const [alarm] = Object.values(scene.kept.alarms)
    .filter(({ notification }) => 'body' in notification)
    .sort((a, b) => a.at - b.at);
  ensure(alarm, 'No reminder was scheduled');
  const { notification, at } = alarm;
  await pass(at - Date.now());
  delete scene.kept.alarms[notification.id];

  const event = { type: ACTION_PRESS, detail: { notification, pressAction: { id: 'done' } } };
  if (scene.platform === 'android') {
    shown.set(notification.id, notification);
    host.RN$AppRegistry.startHeadlessTask(1, 'app.notifee.notification-event', event);
  } else {
    emit('app.notifee.notification-event-background', event);
  }
  await pass(5000);

  const { date, doses }: DoseNotice = JSON.parse((notification as any).data.reminder);
  const { replica } = appModule('store/index.ts');
  const ticks = await Promise.all(doses.map(({ taskId }) => replica.find('completions', `${taskId}:${date}`)));
  ensure(ticks.length > 0 && ticks.every(Boolean), 'The button did not tick every dose');
  ensure(shown.size === 0, 'The reminder is still on show');
  ensure(viewsIn().length === 0, 'A screen was mounted');
}

async function signOut(): Promise<void> {
  moveApp('active');
  await mountApp();
  expectScreen('Today');
  const signingOut = appModule('store/index.ts').session.signOut();
  await settle();
  await signingOut;
  expectScreen('SignIn');
  const { storage, files, alarms, secret } = scene.kept;
  const left = Object.keys({ ...storage, ...files, ...alarms });
  ensure(left.length === 0 && !secret, `Signing out left something behind: ${left}`);
}

export async function wokenByReminder(): Promise<void> {
  await step("A reminder's button", pressAllDone);
  await step('Sign out', signOut);
}
