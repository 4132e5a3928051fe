import appConfig from '../../app/app.json';
import { hasElement, type AndroidProject } from './androidProject';
import type { Need, NeedsTable } from './needs';

type AndroidNeed = Need<AndroidProject>;

function element(path: string, attributes: Record<string, string>): AndroidNeed {
  const prefixed = Object.entries(attributes).map(([name, value]) => [`android:${name}`, value] as const);
  return {
    description: `<${path} ${prefixed.map(([name, value]) => `${name}="${value}"`).join(' ')}> in AndroidManifest.xml`,
    isMet: ({ manifest }) => hasElement(manifest, path, Object.fromEntries(prefixed)),
  };
}

function permissions(...names: string[]): AndroidNeed[] {
  return names.map((name) => element('uses-permission', { name: `android.permission.${name}` }));
}

function excludedFrom(copy: string): AndroidNeed {
  return {
    description: `its files, databases and preferences excluded from ${copy}`,
    isMet: ({ extractionRules }) =>
      ['root', 'file', 'database', 'sharedpref', 'external'].every((domain) =>
        hasElement(extractionRules, `${copy}/exclude`, { domain, path: '.' }),
      ),
  };
}

const backgroundPlayback = permissions('FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'WAKE_LOCK');

export const androidNeeds: NeedsTable<AndroidProject> = {
  always: [
    ...permissions('INTERNET'),
    element('application', { usesCleartextTraffic: 'false' }),
    element('application', { allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' }),
    excludedFrom('cloud-backup'),
    excludedFrom('device-transfer'),
    element('application/activity', { name: '.MainActivity', windowSoftInputMode: 'adjustResize' }),
    ...['tel', 'mailto'].map((scheme) => element('queries/intent/data', { scheme })),
    {
      description: `MainActivity to start the component "${appConfig.name}"`,
      isMet: ({ mainActivity }) => mainActivity.includes(`"${appConfig.name}"`),
    },
    {
      description: 'a release key that is not the debug key',
      isMet: ({ buildScript }) => !buildScript.includes('signingConfigs.debug'),
    },
  ],
  byLibrary: {
    '@notifee/react-native': [
      ...permissions('POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'),
      {
        description: 'the drawable ic_reminder',
        isMet: ({ resourceFiles }) => resourceFiles.includes('ic_reminder.xml'),
      },
      {
        description: 'its Maven repository in build.gradle',
        isMet: ({ rootBuildScript }) => rootBuildScript.includes('app.notifee'),
      },
    ],
    '@react-native-community/netinfo': permissions('ACCESS_NETWORK_STATE'),
    'expo-web-browser': [element('application/activity/intent-filter/data', { scheme: 'patientprotocol' })],
    'react-native-passkey': [
      element('application/meta-data', { name: 'asset_statements', resource: '@string/asset_statements' }),
      {
        description: 'the string asset_statements in app/build.gradle',
        isMet: ({ buildScript }) => buildScript.includes('"asset_statements"'),
      },
    ],
    'react-native-share': [element('queries/intent/action', { name: 'android.intent.action.SEND' })],
    'react-native-track-player': backgroundPlayback,
    'react-native-video': [
      ...backgroundPlayback,
      element('application/service', {
        name: 'com.brentvatne.exoplayer.VideoPlaybackService',
        foregroundServiceType: 'mediaPlayback',
      }),
    ],
    'react-native-vision-camera': permissions('CAMERA', 'RECORD_AUDIO'),
  },
};
