import { answering, emit, host, lenient, noteFault, scene } from './engine';
import { libraryModules } from './libraries';
import { measuring, WINDOW } from './views';

const ERROR_LEVEL = 3;

const size = { ...WINDOW, scale: 3, fontScale: 1 };
const sayNo = (reply: (isOn: boolean) => void): void => reply(false);
const appState = scene.start === 'icon' ? 'active' : 'background';

/** The addresses that the app has asked the system to open. */
export const openedAddresses: string[] = [];

const linking = { getInitialURL: answering(null), openURL: async (url: string) => openedAddresses.push(url) };

const constants: Record<string, object> = {
  AppState: { initialAppState: appState },
  BlobModule: { BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null },
  DeviceInfo: { Dimensions: { window: size, screen: size }, isEdgeToEdge: true },
  I18nManager: { isRTL: false, doLeftAndRightSwapInRTL: true, localeIdentifier: 'en_US' },
  PlatformConstants: { reactNativeVersion: { major: 0, minor: 86, patch: 0 }, Version: 36, osVersion: '26.0' },
  RNCSafeAreaContext: {
    initialWindowMetrics: { frame: { x: 0, y: 0, ...WINDOW }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  },
  SettingsManager: { settings: {} },
  SourceCode: { scriptURL: 'file:///app/main.jsbundle' },
  StatusBarManager: { HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 },
};

// An animation ends at once. Android sends its calls in batches, and hears of the end by an event.
const animation = {
  startAnimatingNode: (_id: number, _node: number, _config: object, done: Function) =>
    host.setTimeout(() => done({ finished: true })),
  queueAndExecuteBatchedOperations: undefined,
};

/** Null stands for a module that a release build lacks. */
const coreModules: Record<string, object | null> = {
  AccessibilityInfo: { isReduceMotionEnabled: sayNo, isTouchExplorationEnabled: sayNo },
  AccessibilityManager: { getCurrentReduceMotionState: sayNo, getCurrentVoiceOverState: sayNo },
  Appearance: { getColorScheme: () => 'dark' },
  EXDevLauncher: null,
  ExceptionsManager: {
    // React reports here even what an error boundary has caught.
    reportException: ({ message, stack }: { message: string; stack: any[] }) =>
      noteFault(
        [message.split('\n')[0], ...stack.map((at) => `    at ${at.file}:${at.lineNumber}:${at.column}`)].join('\n'),
      ),
  },
  IntentAndroid: linking,
  LinkingManager: linking,
  NativeAnimatedModule: animation,
  NativeAnimatedTurboModule: animation,
  NativeDOMCxx: measuring,
  NativeIntersectionObserverCxx: null,
  NativeMicrotasksCxx: { queueMicrotask: (run: () => void) => void Promise.resolve().then(run).catch(noteFault) },
  NativeMutationObserverCxx: null,
  NativePerformanceCxx: null,
};

function moduleNamed(name: string): object | null {
  const methods = { ...coreModules, ...libraryModules }[name];
  const values = constants[name] ?? {};
  return methods === null ? null : lenient({ ...values, getConstants: () => values, ...methods });
}

export function moveApp(state: 'active' | 'background'): void {
  emit('appStateDidChange', { app_state: state });
}

export function installReactNative(): void {
  Object.assign(host, {
    window: host,
    global: host,
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    nativeLoggingHook: (message: string, level: number) => level >= ERROR_LEVEL && noteFault(message),
    nativeModuleProxy: new Proxy({ __esModule: false } as Record<string, unknown>, {
      get: (made, name: string) => (made[name] ??= moduleNamed(name)),
    }),
  });
  host.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id: number, error: unknown) => noteFault(error),
  });
}
