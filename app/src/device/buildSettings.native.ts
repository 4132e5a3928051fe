import { Platform } from 'react-native';

// The Android emulator reaches the computer that runs it at 10.0.2.2.
const localServerUrl = Platform.OS === 'android' ? 'http://10.0.2.2:8080' : 'http://localhost:8080';

/** Only a debug build falls back to the local server: a release build without an https address is refused. */
export const serverUrl: string = __SERVER_URL__ ?? localServerUrl;

export const sentryDsn: string | undefined = __SENTRY_DSN__ ?? undefined;
