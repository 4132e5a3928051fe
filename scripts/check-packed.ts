// Installs the product outside the checkout, from `npm pack` or with --git from the last commit, and uses it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, expect } from '@playwright/test';
import { findChromium } from '../e2e/support/chromium';
import { signIn } from '../e2e/support/fixtures';
import { until } from '../integration/support/until';
import { callerOf } from '../server/test/support/callerOf';

const SAMPLE_EMAIL = 'sample@example.com';
const folder = mkdtempSync(join(tmpdir(), 'patient-protocol-packed-'));

const npm = (cwd: string, ...args: string[]): void =>
  void execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: ['ignore', 'ignore', 'inherit'] });

const install = (): void => {
  let source = `git+${pathToFileURL('.').href}`;
  if (!process.argv.includes('--git')) {
    npm('.', 'pack', '--pack-destination', folder);
    source = join(folder, readdirSync(folder)[0]);
  }
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', source);
  const forPhones = readdirSync(join(folder, 'node_modules')).filter((name) => /react|expo/.test(name));
  assert.deepEqual(forPhones, [], "The server must not pull in the phone app's packages");
};

const tryInBrowser = async (url: string, codeFor: () => string, staffKey: string): Promise<void> => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await signIn(page, { url, codeFor }, SAMPLE_EMAIL);
    await expect(page.getByRole('checkbox').first()).toBeVisible({ timeout: 60_000 });
    await page.goto(`${url}/office/`);
    await page.getByLabel('Staff key').fill(staffKey);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('row').filter({ hasText: SAMPLE_EMAIL })).toContainText('Signed in');
  } finally {
    await browser.close();
  }
};

/** These need the files that are packed beside the program: the typeface and the sample recordings. */
const tryOverHttp = async (url: string, codeFor: () => string): Promise<void> => {
  const call = callerOf(url);
  const used = codeFor();
  await call('POST', '/auth/code', { email: SAMPLE_EMAIL });
  await until('a new code is printed', () => codeFor() !== used);
  const { token } = (await call('POST', '/auth/verify', { email: SAMPLE_EMAIL, code: codeFor() })).body;
  const get = async (path: string) => (await call('GET', path, undefined, token)).body;
  assert.match(await get('/summary.pdf?from=2026-01-01&to=2026-01-31'), /^%PDF/);
  const { audioUrl } = (await get('/content')).items.find(({ category }) => category === 'townhall');
  const recording = await fetch(url + (await get(`/media/files/${audioUrl}/url`)).url);
  assert((await recording.arrayBuffer()).byteLength > 10_000);
};

const serveAndTry = async (): Promise<void> => {
  const server = spawn(join(folder, 'node_modules/.bin/patient-protocol'), ['serve', '--sample'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
  });
  let output = '';
  [server.stdout, server.stderr].forEach((stream) => stream.on('data', (text) => (output += text)));
  const codeFor = (): string => [...output.matchAll(/Subject: \D*(\d{6})/g)].at(-1)?.[1] ?? '';
  const closed = once(server, 'close');
  try {
    await until('the server is up', () => output.includes('/office/') || server.exitCode !== null);
    const url = /is running at (\S+)/.exec(output)?.[1];
    assert(url, output);
    await tryInBrowser(url, codeFor, /the key (\S+)/.exec(output)?.[1] ?? '');
    await tryOverHttp(url, codeFor);
  } finally {
    server.kill();
    await closed;
  }
};

try {
  install();
  await serveAndTry();
  console.log('The installed package serves the app, its sample patient, the office, a visit summary and a recording.');
} finally {
  rmSync(folder, { recursive: true });
}
