import { z } from 'zod';
import { notFound } from '../../http/httpError';
import type { Routes } from '../../http/routes';
import { listSetting, parseEnvironment, type Settings } from '../../settings';

const appIdField = z
  .string()
  .trim()
  .regex(/^[\w-]+(\.[\w-]+)+$/, 'Use an id such as org.patientprotocol.app')
  .default('org.patientprotocol.app');

const fingerprintField = z
  .string()
  .overwrite((text) => text.replace(/^SHA-?256:|[:\s]/gi, '').toUpperCase())
  .regex(/^[\dA-F]{64}$/, 'Use SHA-256 fingerprints, such as 14:6D:E9:…, with commas between them');

const phoneAppsSchema = z.object({
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .regex(/^[A-Z\d]{10}$/, 'Use the ten letters and digits of the Apple team')
    .optional(),
  APPLE_BUNDLE_ID: appIdField,
  ANDROID_PACKAGE: appIdField,
  ANDROID_CERT_SHA256: listSetting(fingerprintField).default([]),
});

/** Android names an app by its signing certificate. An iOS app gives the server's own origin. */
export const androidOrigins = ({ environment }: Settings): string[] =>
  parseEnvironment(phoneAppsSchema, environment).ANDROID_CERT_SHA256.map(
    (fingerprint) => `android:apk-key-hash:${Buffer.from(fingerprint, 'hex').toString('base64url')}`,
  );

/** Phones read these files to learn that the app may use this host's passkeys. */
export const associationRoutes: Routes = (api, { settings }) => {
  const apps = parseEnvironment(phoneAppsSchema, settings.environment);

  api.get(
    '/.well-known/apple-app-site-association',
    { schema: { summary: 'The iOS app that may use passkeys' } },
    () => {
      if (!apps.APPLE_TEAM_ID) {
        throw notFound();
      }
      return { webcredentials: { apps: [`${apps.APPLE_TEAM_ID}.${apps.APPLE_BUNDLE_ID}`] } };
    },
  );

  api.get('/.well-known/assetlinks.json', { schema: { summary: 'The Android app that may use passkeys' } }, () => {
    if (apps.ANDROID_CERT_SHA256.length === 0) {
      throw notFound();
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: apps.ANDROID_PACKAGE,
          sha256_cert_fingerprints: apps.ANDROID_CERT_SHA256.map((hex) => hex.replace(/..(?!$)/g, '$&:')),
        },
      },
    ];
  });
};
