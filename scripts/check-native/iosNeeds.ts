import appConfig from '../../app/app.json';
import type { IosProject } from './iosProject';
import type { Need, NeedsTable } from './needs';

type IosNeed = Need<IosProject>;

function listOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function usageText(key: string): IosNeed {
  return {
    description: `${key} in Info.plist`,
    isMet: ({ info }) => typeof info[key] === 'string' && info[key] !== '',
  };
}

function listed(key: string, value: string): IosNeed {
  return {
    description: `"${value}" under ${key} in Info.plist`,
    isMet: ({ info }) => listOf(info[key]).includes(value),
  };
}

function podAlias(name: string): IosNeed {
  return {
    description: `the pod ${name} from ios/aliases in the Podfile`,
    isMet: ({ podfile }) => podfile.includes(`pod '${name}', :path => 'aliases'`),
  };
}

export const iosNeeds: NeedsTable<IosProject> = {
  always: [
    {
      description: 'no exception to NSAppTransportSecurity in Info.plist',
      isMet: ({ info }) => Object.values(info.NSAppTransportSecurity ?? {}).every((allowed) => allowed === false),
    },
    ...['tel', 'mailto'].map((scheme) => listed('LSApplicationQueriesSchemes', scheme)),
    {
      description: 'each font of assets/fonts under UIAppFonts and among the Xcode resources',
      isMet: ({ fonts, info, xcodeProject }) =>
        fonts.every((font) => listOf(info.UIAppFonts).includes(font) && xcodeProject.includes(`${font} in Resources`)),
    },
    {
      description: 'each Swift file among the Xcode sources',
      isMet: ({ swiftFiles, xcodeProject }) => swiftFiles.every((file) => xcodeProject.includes(`${file} in Sources`)),
    },
    {
      description: 'PrivacyInfo.xcprivacy among the Xcode resources',
      isMet: ({ xcodeProject }) => xcodeProject.includes('PrivacyInfo.xcprivacy in Resources'),
    },
    {
      description: 'every file that the Xcode project names to exist',
      isMet: ({ missingFiles }) => missingFiles.length === 0,
    },
    {
      description: `AppDelegate to start the component "${appConfig.name}"`,
      isMet: ({ appDelegate }) => appDelegate.includes(`"${appConfig.name}"`),
    },
  ],
  byLibrary: {
    '@bam.tech/react-native-image-resizer': [podAlias('React-Codegen'), podAlias('RCT-Folly')],
    '@notifee/react-native': [
      {
        description: 'time-sensitive notifications in the entitlements, so that Focus lets reminders through',
        isMet: ({ entitlements }) => entitlements['com.apple.developer.usernotifications.time-sensitive'] === true,
      },
    ],
    '@react-native-vector-icons/material-design-icons': [listed('UIAppFonts', 'MaterialDesignIcons.ttf')],
    'expo-web-browser': [
      {
        description: 'the URL scheme patientprotocol in Info.plist',
        isMet: ({ info }) =>
          listOf(info.CFBundleURLTypes).some((type) =>
            listOf((type as Record<string, unknown>).CFBundleURLSchemes).includes('patientprotocol'),
          ),
      },
    ],
    'react-native-image-picker': [usageText('NSPhotoLibraryUsageDescription')],
    'react-native-passkey': [
      {
        description: 'a webcredentials domain in the entitlements that the app is signed with',
        isMet: ({ entitlements, xcodeProject }) =>
          xcodeProject.includes('CODE_SIGN_ENTITLEMENTS = PatientProtocol/PatientProtocol.entitlements') &&
          listOf(entitlements['com.apple.developer.associated-domains']).some((domain) =>
            String(domain).startsWith('webcredentials:'),
          ),
      },
    ],
    'react-native-track-player': [listed('UIBackgroundModes', 'audio')],
    'react-native-video': [listed('UIBackgroundModes', 'audio')],
    'react-native-vision-camera': [usageText('NSCameraUsageDescription'), usageText('NSMicrophoneUsageDescription')],
    // A long press on a picture offers to save it, and iOS ends an app that lacks this text.
    'react-native-webview': [usageText('NSPhotoLibraryAddUsageDescription')],
  },
};
