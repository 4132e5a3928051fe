import type { Outcome } from '../scene';
import { faults, host, scene, step } from './engine';
import { installExpo } from './expo';
import { seen } from './hands';
import { installNumbers } from './numbers';
import { openedByIcon } from './openedByIcon';
import { installReactNative } from './reactNative';
import { installTime, pass } from './time';
import { installViews } from './views';
import { wokenByReminder } from './wokenByReminder';

async function tour(): Promise<void> {
  // The bundle follows this script, and has run once this wait is over.
  await pass(0);
  await step('Start', scene.start === 'icon' ? openedByIcon : wokenByReminder);
  // Hermes reports a rejection two seconds after nothing has handled it.
  await pass(3000);
  const outcome: Outcome = { faults, screens: seen, kept: scene.kept };
  host.print(JSON.stringify(outcome));
}

installNumbers();
installTime();
installViews();
installReactNative();
installExpo();
void tour();
