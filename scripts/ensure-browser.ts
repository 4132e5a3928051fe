// Finds a Chromium for the browser tests, or installs one.
import { execSync } from 'node:child_process';
import { findChromium } from '../e2e/support/chromium';
import { canUseDebian, installFromDebian } from './ensure-debian';

if (!findChromium()) {
  if (canUseDebian) {
    installFromDebian('chromium');
  } else {
    execSync('npx playwright install chromium', { stdio: 'inherit' });
  }
}
